import type { DeviceFix, LocationService } from '@sameway/client/src/ports/LocationService';
import { DEMO_FIX_ACCURACY_METERS } from '@sameway/dev-backend/simulation/routeMotion';
import { AppState } from 'react-native';
import type { DeviceState, SimulatedDevice } from './simulatedDevice';

const PRECISE_ACCURACY_METERS = 8;
const APPROXIMATE_ACCURACY_METERS = 2_000;

/** Calls the listener about once a second, for as long as the app runs. */
export type StartTicker = (listener: () => void) => void;

const getAccuracyMeters = ({ locationPermission, isAtDemoSpeed }: DeviceState): number => {
  if (locationPermission === 'approximate') return APPROXIMATE_ACCURACY_METERS;
  return isAtDemoSpeed ? DEMO_FIX_ACCURACY_METERS : PRECISE_ACCURACY_METERS;
};

const createFix = (state: DeviceState): DeviceFix | null => {
  const { position, heading, hasGpsSignal, locationPermission } = state;
  const isGranted = locationPermission === 'precise' || locationPermission === 'approximate';
  if (!position || !hasGpsSignal || !isGranted) return null;
  const { lat, lng } = position;
  return { lat, lng, heading, accuracyMeters: getAccuracyMeters(state), timestampMs: Date.now() };
};

export const createSimulatedLocationService = (
  { store, outputs }: SimulatedDevice,
  startTicker: StartTicker,
): LocationService => {
  const positionListeners = new Set<(fix: DeviceFix) => void>();
  let trackingListener: ((fixes: DeviceFix[]) => Promise<void>) | undefined;

  const reportFix = (): void => {
    const fix = createFix(store.getState());
    if (!fix) return;
    if (AppState.currentState === 'active') positionListeners.forEach((listener) => listener(fix));
    if (outputs.isTrackingLocation) void trackingListener?.([fix]);
  };
  startTicker(reportFix);
  store.subscribe((state, previousState) => {
    if (state.position !== previousState.position) reportFix();
  });

  return {
    getPermission: async () => store.getState().locationPermission,
    requestPermission: async () => {
      const { locationPermission, locationPromptAnswer } = store.getState();
      if (locationPermission === 'undetermined') store.setState({ locationPermission: locationPromptAnswer });
      return store.getState().locationPermission;
    },
    watchPosition: (listener) => {
      positionListeners.add(listener);
      queueMicrotask(reportFix);
      return () => positionListeners.delete(listener);
    },
    startTracking: async () => {
      outputs.isTrackingLocation = true;
      queueMicrotask(reportFix);
    },
    stopTracking: async () => {
      outputs.isTrackingLocation = false;
    },
    setTrackingListener: (listener) => {
      trackingListener = listener;
    },
  };
};
