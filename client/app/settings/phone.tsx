export { ChangePhoneScreen as default } from '../../src/features/auth/screens/ChangePhoneScreen';
