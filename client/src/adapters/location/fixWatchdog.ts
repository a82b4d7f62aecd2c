import * as Location from 'expo-location';
import { Platform } from 'react-native';

// With the 10 s that Core Location may take to answer, the position stays under POSITION_MAX_AGE_MS.
const FIX_TIMEOUT_MS = 6_000;

type FixWatchdog = {
  start: () => void;
  /** Call it for every fix that arrives unrequested. */
  resetTimeout: () => void;
  stop: () => void;
};

/**
 * iOS has no update interval and can stop reporting while the phone is stationary, so this requests a fix
 * when none arrives. That fix has its own timestamp: without a signal, the position goes stale as it should.
 */
export const createFixWatchdog = (onLocation: (location: Location.LocationObject) => void): FixWatchdog => {
  let isRunning = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const resetTimeout = (): void => {
    clearTimeout(timer);
    if (isRunning) timer = setTimeout(() => void requestFix(), FIX_TIMEOUT_MS);
  };

  const requestFix = async (): Promise<void> => {
    const location = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }).catch(
      () => null,
    );
    if (isRunning && location !== null) onLocation(location);
    resetTimeout();
  };

  return {
    start: () => {
      isRunning = Platform.OS === 'ios';
      resetTimeout();
    },
    resetTimeout,
    stop: () => {
      isRunning = false;
      clearTimeout(timer);
    },
  };
};
