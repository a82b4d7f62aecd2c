import type { VehicleClass, VehicleInput } from '@sameway/contracts';

export const VEHICLE_CLASS_NAMES: Record<VehicleClass, string> = {
  economy: 'Economy',
  comfort: 'Comfort',
  xl: 'XL',
};

/** Passenger seats. */
export const VEHICLE_SEAT_COUNTS: Record<VehicleClass, number> = { economy: 4, comfort: 4, xl: 6 };

/** "Green Toyota Yaris". */
export const formatVehicle = ({
  colour,
  make,
  model,
}: Pick<VehicleInput, 'colour' | 'make' | 'model'>): string =>
  `${colour.charAt(0).toUpperCase()}${colour.slice(1)} ${make} ${model}`;
