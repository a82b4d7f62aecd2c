export { ChooseAddressScreen as default } from '../../src/features/addresses/screens/ChooseAddressScreen';
