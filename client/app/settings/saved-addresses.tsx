export { SavedAddressesScreen as default } from '../../src/features/addresses/screens/SavedAddressesScreen';
