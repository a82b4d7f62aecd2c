import type { DeviceFix, LocationService } from '../../../ports/LocationService';
import { getFixAgeMs, isFixAfter } from '../core/fixes';
import { getDevicePosition, locationStore } from './locationStore';

const SIGNAL_TIMEOUT_MS = 60_000;

type PositionMonitor = {
  /** Starts or stops the foreground watch and, with it, the signal timeout. */
  setWatching: (shouldWatch: boolean) => void;
  recordFix: (fix: DeviceFix) => void;
};

/** Maintains `fix` and `isSignalLost` in the location store. */
export const createPositionMonitor = (
  watchPosition: LocationService['watchPosition'],
  onWatchedFix: (fix: DeviceFix) => void,
): PositionMonitor => {
  let stopWatching: (() => void) | null = null;
  let signalTimer: ReturnType<typeof setTimeout> | undefined;

  const restartSignalTimer = (delayMs: number): void => {
    clearTimeout(signalTimer);
    signalTimer = setTimeout(() => locationStore.setState({ isSignalLost: true }), delayMs);
  };

  const recordFix = (fix: DeviceFix): void => {
    const ageMs = getFixAgeMs(fix);
    // The first fix of a watch can come from the system's cache and be hours old.
    if (ageMs >= SIGNAL_TIMEOUT_MS || !isFixAfter(fix, getDevicePosition(), 0)) return;
    locationStore.setState({ fix, isSignalLost: false });
    if (stopWatching !== null) restartSignalTimer(SIGNAL_TIMEOUT_MS - ageMs);
  };

  const setWatching = (shouldWatch: boolean): void => {
    if (!shouldWatch) {
      clearTimeout(signalTimer);
      stopWatching?.();
      stopWatching = null;
    } else if (stopWatching === null) {
      restartSignalTimer(SIGNAL_TIMEOUT_MS);
      stopWatching = watchPosition(onWatchedFix);
    }
  };

  return { setWatching, recordFix };
};
