import type { Role } from '@sameway/contracts';
import type { LocationService } from '../../../ports/LocationService';

type TrackingConditions = {
  role: Role | null;
  /** Both platforms start background tracking only in the foreground and with the permission granted. */
  canStart: boolean;
};

/** Returns a function that brings the platform's tracking in line with the conditions, one call at a time. */
export const createTrackingController = (
  location: Pick<LocationService, 'startTracking' | 'stopTracking'>,
): ((conditions: TrackingConditions) => Promise<void>) => {
  // Undefined when unknown: the task outlives the process, and the system can stop it in the background.
  let appliedRole: Role | null | undefined;
  let lastOperation = Promise.resolve();

  const applyConditions = async ({ role, canStart }: TrackingConditions): Promise<void> => {
    if (role !== null && !canStart) {
      appliedRole = undefined;
      return;
    }
    if (role === appliedRole) return;
    appliedRole = undefined;
    await (role === null ? location.stopTracking() : location.startTracking(role));
    appliedRole = role;
  };

  return (conditions) => {
    lastOperation = lastOperation
      .then(() => applyConditions(conditions))
      .catch((error: unknown) =>
        console.warn(`Failed to set the tracking role to ${conditions.role}`, error),
      );
    return lastOperation;
  };
};
