export { VehicleScreen as default } from '../../src/features/settings/screens/VehicleScreen';
