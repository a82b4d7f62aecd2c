export { ChangePhoneCodeScreen as default } from '../../src/features/auth/screens/ChangePhoneCodeScreen';
