export { LiveRideScreen as default } from '../../../src/features/liveRide/screens/LiveRideScreen';
