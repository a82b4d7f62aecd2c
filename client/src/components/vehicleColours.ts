export { findVehicleColourHex, VEHICLE_COLOURS } from '@sameway/contracts';
