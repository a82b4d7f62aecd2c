export { TrustedContactsScreen as default } from '../../src/features/settings/screens/TrustedContactsScreen';
