import { canRiderEndRide, encodePolyline, isDriverUnreachable, type Ride } from '@sameway/contracts';
import type { Repositories } from '../../ports/Database';
import type { RideRecord } from '../../ports/RideRepository';
import { calculateFinalFare } from '../fares/fareRules';
import { measureTrace } from '../fares/measureTrace';
import { recordFixes } from '../presence/recordFixes';
import type { TransitionInput } from './pickupTransitions';
import { changeRide } from './publishRide';
import { createStatusError, getRideCity, loadRide } from './rideAccess';
import type { RideDependencies } from './rideDependencies';
import { endRide, getTapTime } from './rideUpdates';
import { loadRideView } from './rideView';

export type Completion = Pick<RideRecord, 'fareBreakdown' | 'drivenRoute'> & {
  fareFinal: number;
  endedAt: Date;
};

/** Prices the ride from Start until `endedAt`. It calls the router, so it runs before the ride is locked. */
export const measureCompletion = async (
  { database, routing, cityCatalog }: RideDependencies,
  ride: RideRecord,
  endedAt: Date,
): Promise<Completion> => {
  const { id: rideId, driverId, startedAt } = ride;
  if (driverId === null || startedAt === null) throw createStatusError(ride, 'complete');
  const fixes = await database.positions.listTrace({ rideId, driverId, start: startedAt, end: endedAt });
  const trace = await measureTrace(routing, { city: getRideCity(cityCatalog, ride), fixes });
  const trip = {
    distanceKm: Number((trace ?? ride.route).distanceKm.toFixed(3)),
    durationMin: Number(((endedAt.getTime() - startedAt.getTime()) / 60_000).toFixed(2)),
  };
  const { total, lines } = calculateFinalFare(ride, trip);
  return {
    endedAt,
    fareFinal: total,
    fareBreakdown: { ...trip, lines },
    drivenRoute: trace && encodePolyline(trace.points),
  };
};

export const applyCompletion = (
  repositories: Repositories,
  ride: RideRecord,
  { completion, now }: { completion: Completion; now: Date },
): Promise<RideRecord> =>
  endRide(repositories, ride, {
    changes: { ...completion, status: 'completed' },
    charge: { kind: 'fare', amount: completion.fareFinal },
    now,
  });

/** When someone other than the driver ends a ride, the time without contact is not billed. */
export const getUnattendedEndTime = (ride: Ride, now: Date): Date => {
  if (!isDriverUnreachable(ride, now.getTime())) return now;
  const contactTimes = [ride.startedAt, ride.driverPosition?.recordedAt].filter(
    (time) => typeof time === 'string',
  );
  return new Date(Math.max(...contactTimes.map((time) => Date.parse(time))));
};

const getEndTime = async (
  dependencies: RideDependencies,
  ride: RideRecord,
  input: TransitionInput,
): Promise<Date> => {
  const now = dependencies.time.getNow();
  if (input.userId === ride.driverId) return getTapTime(now, input.ageMs, ride.startedAt);
  const view = await loadRideView(dependencies, ride, input.userId);
  if (!canRiderEndRide(view, now.getTime())) throw createStatusError(ride, 'complete as the rider yet');
  return getUnattendedEndTime(view, now);
};

export const completeRide = async (dependencies: RideDependencies, input: TransitionInput): Promise<Ride> => {
  await recordFixes(dependencies, input);
  const ride = await loadRide(dependencies.database, input);
  if (ride.status === 'completed') return loadRideView(dependencies, ride, input.userId);

  const completion = await measureCompletion(dependencies, ride, await getEndTime(dependencies, ride, input));
  return changeRide(dependencies, input, async (repositories, lockedRide) =>
    lockedRide.status === 'in_progress'
      ? applyCompletion(repositories, lockedRide, { completion, now: dependencies.time.getNow() })
      : lockedRide,
  );
};
