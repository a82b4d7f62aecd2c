import type { PositionFix } from '@sameway/contracts';
import { AppState } from 'react-native';
import type { DeviceFix } from '../../ports/LocationService';
import type { AppRuntime } from '../../runtime/AppRuntime';
import {
  getCachedPrivacyPrefs,
  prefetchPrivacyPrefs,
  subscribeToPrivacyPrefs,
} from '../settings/api/privacyQueries';
import { isValidFix } from './core/fixes';
import { getDevicePosition, isLocationGranted, locationStore } from './state/locationStore';
import { createPositionMonitor } from './state/positionMonitor';
import { createPositionPublisher } from './state/positionPublisher';
import { getReportingPlan, IDLE_PLAN, type ReportingPlan } from './core/reportingPlan';
import { createTrackingController } from './core/trackingController';
import { persistUnsentFixes } from './state/unsentFixes';

const BACKGROUND_RECONNECT_INTERVAL_MS = 10_000;

const isForeground = (): boolean => AppState.currentState === 'active';

/** Null while the session or the server's state is unknown: a task from an earlier launch then keeps running. */
const getCurrentPlan = ({ session, rides, queryClient }: AppRuntime): ReportingPlan | null => {
  if (session.store.getState().status === 'signedOut') return IDLE_PLAN;
  const userState = rides.getUserState();
  if (userState === undefined) return null;
  return getReportingPlan({
    isOnline: userState.availability.online,
    ride: rides.getActiveRide(),
    shareLocationOnlyInRide: getCachedPrivacyPrefs(queryClient)?.shareLocationOnlyInRide,
  });
};

const sendPositions = ({ api, realtime }: AppRuntime, positions: PositionFix[]): Promise<unknown> => {
  const singleFix = positions.length === 1 ? positions[0] : undefined;
  return singleFix && realtime.getStatus() === 'connected'
    ? realtime.emit('presence:update', singleFix)
    : api('uploadPositions', { body: { positions } });
};

/** Android runs no timers between background task callbacks, so reconnection has to happen inside one. */
const createBackgroundReconnect = ({ session, realtime, rides }: AppRuntime): (() => Promise<void>) => {
  let lastAttemptAtMs = -Infinity;
  return async () => {
    if (isForeground() || session.store.getState().status !== 'signedIn') return;
    const isInSync = realtime.getStatus() === 'connected' && rides.getUserState() !== undefined;
    if (isInSync || Date.now() - lastAttemptAtMs < BACKGROUND_RECONNECT_INTERVAL_MS) return;
    lastAttemptAtMs = Date.now();
    realtime.reconnectNow();
    await rides.resynchronize();
  };
};

/** Keeps the permission, the device position, background tracking and uploads in line with the ride state. */
export const startLocationReporting = (runtime: AppRuntime): (() => void) => {
  const { api, queryClient, rides, session } = runtime;
  const { location, storage } = runtime.services;
  const publisher = createPositionPublisher((positions) => sendPositions(runtime, positions));
  const updateTracking = createTrackingController(location);
  const reconnectInBackground = createBackgroundReconnect(runtime);

  const handleFixes = (fixes: DeviceFix[]): void => {
    const validFixes = fixes.filter(isValidFix);
    validFixes.forEach(monitor.recordFix);
    publisher.publishFixes(validFixes);
  };
  const monitor = createPositionMonitor(location.watchPosition, (fix) => handleFixes([fix]));

  const applyState = (): void => {
    const canStart = isForeground() && isLocationGranted(locationStore.getState().permission);
    monitor.setWatching(canStart && session.store.getState().status === 'signedIn');
    const plan = getCurrentPlan(runtime);
    if (plan === null) return;
    void updateTracking({ role: plan.trackingRole, canStart });
    publisher.setPlan(plan, getDevicePosition());
    const needsPrivacyPrefs = plan.trackingRole === 'rider' && !getCachedPrivacyPrefs(queryClient);
    if (needsPrivacyPrefs) void prefetchPrivacyPrefs(queryClient, api);
  };

  const refreshPermission = async (): Promise<void> => {
    locationStore.setState({ permission: await location.getPermission() });
  };

  const subscribeToState = async (): Promise<{ remove: () => void }> => {
    const unsubscribers = [
      await persistUnsentFixes(storage),
      session.store.subscribe(applyState),
      rides.subscribe(applyState),
      subscribeToPrivacyPrefs(queryClient, applyState),
      locationStore.subscribe((state, previousState) => {
        if (state.permission !== previousState.permission) applyState();
      }),
    ];
    const appStateSubscription = AppState.addEventListener('change', () => {
      applyState();
      if (isForeground()) void refreshPermission();
    });
    applyState();
    return {
      remove: () => {
        for (const unsubscribe of unsubscribers) unsubscribe();
        appStateSubscription.remove();
        monitor.setWatching(false);
      },
    };
  };

  locationStore.setState(locationStore.getInitialState());
  void refreshPermission();
  const subscriptionPromise = subscribeToState();

  location.setTrackingListener(async (fixes) => {
    await Promise.all([subscriptionPromise, session.whenRestored]);
    handleFixes(fixes);
    await reconnectInBackground();
    await publisher.waitForUpload();
  });

  return () => void subscriptionPromise.then((subscription) => subscription.remove());
};
