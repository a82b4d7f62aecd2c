export { PhoneScreen as default } from '../../src/features/auth/screens/PhoneScreen';
