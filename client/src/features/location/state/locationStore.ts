import { createStore } from 'zustand/vanilla';
import type { DeviceFix, LocationPermission } from '../../../ports/LocationService';

type LocationState = {
  /** Null until it has been read from the system. */
  permission: LocationPermission | null;
  fix: DeviceFix | null;
  isSignalLost: boolean;
};

export type LocationStatus = Exclude<LocationPermission, 'precise'> | 'loading' | 'unavailable' | 'available';

export const locationStore = createStore<LocationState>(() => ({
  permission: null,
  fix: null,
  isSignalLost: false,
}));

export const getDevicePosition = (): DeviceFix | null => locationStore.getState().fix;

export const isLocationGranted = (permission: LocationPermission | null): boolean =>
  permission === 'precise' || permission === 'approximate';

export const getLocationStatus = ({ permission, isSignalLost }: LocationState): LocationStatus => {
  if (permission !== 'precise') return permission ?? 'loading';
  return isSignalLost ? 'unavailable' : 'available';
};
