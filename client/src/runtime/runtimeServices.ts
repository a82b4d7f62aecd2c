import { startLocationReporting } from '../features/location/startLocationReporting';
import { startNotificationDismissal } from '../features/notifications/startNotificationDismissal';
import { startRideDraft } from '../features/request/startRideDraft';
import type { AppRuntime } from './AppRuntime';

/** Each runs from launch, with or without views, and returns its stop function. */
export const RUNTIME_SERVICES: ((runtime: AppRuntime) => () => void)[] = [
  startLocationReporting,
  startNotificationDismissal,
  startRideDraft,
];
