export { VehicleOptionsScreen as default } from '../src/features/request/screens/VehicleOptionsScreen';
