import { useStore } from 'zustand';
import type { DeviceFix } from '../../../ports/LocationService';
import { locationStore } from '../state/locationStore';

/** Re-renders about once a second. In an event handler, call `getDevicePosition` instead. */
export const useDevicePosition = (): DeviceFix | null => useStore(locationStore, (state) => state.fix);

export const useHasDevicePosition = (): boolean => useStore(locationStore, (state) => state.fix !== null);
