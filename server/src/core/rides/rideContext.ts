import { isRideAssigned, type Position } from '@sameway/contracts';
import type { Repositories } from '../../ports/Database';
import type { PaymentRecord } from '../../ports/PaymentRepository';
import type { PositionRecord } from '../../ports/PresenceRepositories';
import type { RatingRecord } from '../../ports/RatingRepository';
import type { RideRecord } from '../../ports/RideRepository';
import type { UserRecord } from '../../ports/UserRepository';

/** A ride with the related rows that its views are built from. */
export type RideContext = {
  ride: RideRecord;
  rider: UserRecord;
  driver: UserRecord | null;
  riderPosition: Position | null;
  driverPosition: Position | null;
  payment: PaymentRecord | null;
  ratings: RatingRecord[];
};

export const toPosition = ({ lat, lng, heading, recordedAt }: PositionRecord): Position => ({
  lat,
  lng,
  heading,
  recordedAt: recordedAt.toISOString(),
});

/** A PostgreSQL crash empties the unlogged positions, but not the trace. */
const recoverDriverPosition = async (
  repositories: Repositories,
  ride: RideRecord,
): Promise<PositionRecord | null> =>
  ride.driverId !== null && isRideAssigned(ride.status)
    ? repositories.positions.findLastTracePosition(ride.id, ride.driverId)
    : null;

export const loadRideContext = async (repositories: Repositories, ride: RideRecord): Promise<RideContext> => {
  const userIds = ride.driverId === null ? [ride.riderId] : [ride.riderId, ride.driverId];
  const users = await repositories.users.findByIds(userIds);
  const positions = isRideAssigned(ride.status) ? await repositories.positions.listByUsers(userIds) : [];
  const payments = ride.endedAt ? await repositories.payments.listByRides([ride.id]) : [];
  const ratings = ride.status === 'completed' ? await repositories.ratings.list(userIds, [ride.id]) : [];

  const rider = users.find((user) => user.id === ride.riderId);
  if (!rider) throw new Error(`ride ${ride.id} refers to missing rider ${ride.riderId}`);
  // A rider's position from before the request belongs to another ride.
  const riderPosition = positions.find(
    ({ userId, recordedAt }) => userId === rider.id && recordedAt >= ride.requestedAt,
  );
  const driverPosition =
    positions.find(({ userId }) => userId === ride.driverId) ??
    (await recoverDriverPosition(repositories, ride));

  return {
    ride,
    rider,
    driver: users.find((user) => user.id === ride.driverId) ?? null,
    riderPosition: riderPosition ? toPosition(riderPosition) : null,
    driverPosition: driverPosition ? toPosition(driverPosition) : null,
    payment: payments[0] ?? null,
    ratings,
  };
};
