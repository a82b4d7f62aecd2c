import { randomUUID } from 'node:crypto';
import type { Payment } from '@sameway/contracts';
import type { Repositories } from '../../ports/Database';
import type { RideRecord } from '../../ports/RideRepository';

/** Saves `changes` to a locked ride under its next version. */
export const updateRide = async (
  repositories: Repositories,
  ride: RideRecord,
  changes: Partial<RideRecord>,
): Promise<RideRecord> => {
  const versionedChanges = { ...changes, version: ride.version + 1 };
  await repositories.rides.update(ride.id, versionedChanges);
  return { ...ride, ...versionedChanges };
};

type RideEnding = {
  changes: Partial<RideRecord> & { status: 'completed' | 'cancelled' | 'expired'; endedAt: Date };
  charge?: Pick<Payment, 'kind' | 'amount'>;
  now: Date;
};

/** Moves a locked ride to a final status, records its charge and makes its driver available again. */
export const endRide = async (
  repositories: Repositories,
  ride: RideRecord,
  { changes, charge, now }: RideEnding,
): Promise<RideRecord> => {
  const { driverId } = ride;
  if (driverId !== null) await relistDriver(repositories, driverId, now);
  if (driverId !== null && charge) {
    await repositories.payments.insert({
      ...charge,
      id: randomUUID(),
      rideId: ride.id,
      riderId: ride.riderId,
      driverId,
      currency: ride.currency,
      method: ride.paymentType,
      status: 'pending',
      createdAt: changes.endedAt,
      paidAt: null,
    });
  }
  return updateRide(repositories, ride, { ...changes, navigation: null, pickupPin: null });
};

/** A new listing id keeps anyone who watched the driver before the ride from linking them to its end. */
export const relistDriver = (repositories: Repositories, driverId: string, now: Date): Promise<void> =>
  repositories.availability.relist(driverId, { listingId: randomUUID(), lastRideEndedAt: now });

/** Dates a tap that the driver's app delivered `ageMs` late, no earlier than the preceding transition. */
export const getTapTime = (now: Date, ageMs: number | undefined, precedingTransitionAt: Date | null): Date =>
  new Date(Math.max(now.getTime() - (ageMs ?? 0), precedingTransitionAt?.getTime() ?? 0));
