import type { Coordinates, Role } from '@sameway/contracts';

export type LocationPermission = 'undetermined' | 'denied' | 'approximate' | 'precise';

export type DeviceFix = Coordinates & {
  heading: number | null;
  accuracyMeters: number | null;
  /** When the fix was taken, by the device's clock. */
  timestampMs: number;
};

export type LocationService = {
  getPermission: () => Promise<LocationPermission>;
  /** Shows the system prompt. Call it from a tap only. */
  requestPermission: () => Promise<LocationPermission>;
  /** Reports fixes, stationary ones too, while the app is in the foreground. Returns the unsubscribe function. */
  watchPosition: (listener: (fix: DeviceFix) => void) => () => void;
  /** Keeps the app running and reporting fixes in the background. Call it in the foreground only. */
  startTracking: (role: Role) => Promise<void>;
  stopTracking: () => Promise<void>;
  /** The platform keeps the app's timers and network running until the listener's promise settles. */
  setTrackingListener: (listener: (fixes: DeviceFix[]) => Promise<void>) => void;
};
