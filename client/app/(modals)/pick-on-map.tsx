export { PickOnMapScreen as default } from '../../src/features/addresses/screens/PickOnMapScreen';
