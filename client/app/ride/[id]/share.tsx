export { ShareTripScreen as default } from '../../../src/features/sharing/screens/ShareTripScreen';
