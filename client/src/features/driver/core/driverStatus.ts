/** What keeps a driver from getting offers. */
export type IneligibilityReason =
  | 'suspended'
  | 'vehicleMissing'
  | 'locationUndetermined'
  | 'locationDenied'
  | 'locationApproximate'
  | 'noConnection'
  | 'noGps'
  | 'outsideServiceArea';

export type DriverStatus = IneligibilityReason | 'loading' | 'onRide' | 'online' | 'offline';

export type DriverConditions = {
  /** The server's record. Undefined until it has answered. */
  isOnline: boolean | undefined;
  hasActiveRide: boolean;
  isSuspended: boolean;
  hasVehicle: boolean;
  locationPermission: 'undetermined' | 'denied' | 'approximate' | 'precise' | null;
  hasFreshPosition: boolean;
  isConnected: boolean;
  /** Undefined until the server has answered. */
  isInServiceArea: boolean | undefined;
};

/** Of several reasons for ineligibility, returns the one that the driver has to resolve first. */
export const getDriverStatus = (conditions: DriverConditions): DriverStatus => {
  const { isOnline, locationPermission } = conditions;
  if (conditions.hasActiveRide) return 'onRide';
  if (conditions.isSuspended) return 'suspended';
  if (!conditions.hasVehicle) return 'vehicleMissing';
  if (locationPermission === 'undetermined') return 'locationUndetermined';
  if (locationPermission === 'denied') return 'locationDenied';
  if (locationPermission === 'approximate') return 'locationApproximate';
  if (!conditions.isConnected) return 'noConnection';
  if (isOnline === undefined || locationPermission === null) return 'loading';
  if (!conditions.hasFreshPosition) return 'noGps';
  if (conditions.isInServiceArea === false) return 'outsideServiceArea';
  return isOnline ? 'online' : 'offline';
};
