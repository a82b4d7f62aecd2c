import { isAwaitingPickup, type PositionFix } from '@sameway/contracts';
import type { Delivery } from '../../ports/EventPublisher';
import type { FixRecord, RidePosition } from '../../ports/PresenceRepositories';
import { toPosition } from '../rides/rideContext';
import type { RideDependencies } from '../rides/rideDependencies';
import { trackDropoffPhases } from './dropoffReminder';

export const toFixRecord = (userId: string, fix: PositionFix, now: Date): FixRecord => {
  const { heading, accuracyMeters } = fix;
  return {
    userId,
    lat: fix.lat,
    lng: fix.lng,
    heading: typeof heading === 'number' && heading >= 0 ? heading : null,
    accuracyMeters: typeof accuracyMeters === 'number' && accuracyMeters >= 0 ? accuracyMeters : null,
    recordedAt: new Date(now.getTime() - (fix.ageMs ?? 0)),
  };
};

const listDeliveries = (ridePosition: RidePosition): Delivery[] => {
  const { rideId, userId, riderId, driverId, status, shareTokens } = ridePosition;
  const position = toPosition(ridePosition);
  const payload = { rideId, ...position };
  if (userId === driverId) {
    return [
      { userId: riderId, event: 'ride:driver_position', payload },
      ...shareTokens.map((shareToken): Delivery => ({
        shareToken,
        event: 'share:position',
        payload: position,
      })),
    ];
  }
  return driverId !== null && isAwaitingPickup(status)
    ? [{ userId: driverId, event: 'ride:rider_position', payload }]
    : [];
};

/** Stores fixes in one statement, then relays each new position to those who may see it. */
export const storeAndRelayFixes = async (
  dependencies: RideDependencies,
  fixes: FixRecord[],
): Promise<void> => {
  if (fixes.length === 0) return;
  const ridePositions = await dependencies.database.positions.storeFixes(fixes);
  dependencies.events.publish(ridePositions.flatMap(listDeliveries));
  await trackDropoffPhases(dependencies, ridePositions);
};

/** Records the fixes of one upload without waiting for the next batch. */
export const recordFixes = (
  dependencies: RideDependencies,
  { userId, positions = [] }: { userId: string; positions?: PositionFix[] },
): Promise<void> => {
  const now = dependencies.time.getNow();
  return storeAndRelayFixes(
    dependencies,
    positions.map((fix) => toFixRecord(userId, fix, now)),
  );
};
