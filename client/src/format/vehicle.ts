import type { VehicleClass } from '@sameway/contracts';

export { formatVehicle } from '@sameway/contracts';

export const VEHICLE_CLASS_NAMES: Record<VehicleClass, string> = {
  economy: 'Economy',
  comfort: 'Comfort',
  xl: 'XL',
};

/** Passenger seats. */
export const VEHICLE_SEAT_COUNTS: Record<VehicleClass, number> = { economy: 4, comfort: 4, xl: 6 };
