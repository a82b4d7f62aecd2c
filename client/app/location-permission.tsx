export { LocationPermissionScreen as default } from '../src/features/auth/screens/LocationPermissionScreen';
