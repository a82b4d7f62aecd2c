export { RideDetailScreen as default } from '../../../src/features/history/screens/RideDetailScreen';
