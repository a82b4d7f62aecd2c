export { RideCompleteScreen as default } from '../../../src/features/rating/screens/RideCompleteScreen';
