import { ApiError, type Role } from '@sameway/contracts';
import type { CityRecord } from '../../ports/CityRepository';
import type { Repositories } from '../../ports/Database';
import type { RideRecord } from '../../ports/RideRepository';
import type { CityCatalog } from '../cities/cityCatalog';

/** Names a ride and the signed-in user who acts on it. */
export type RideCommand = { rideId: string; userId: string };

export const getParticipantRole = (ride: Pick<RideRecord, 'riderId'>, userId: string): Role =>
  ride.riderId === userId ? 'rider' : 'driver';

export const getCounterpartId = (ride: RideRecord, userId: string): string | null =>
  ride.riderId === userId ? ride.driverId : ride.riderId;

/** Only the rider and the current driver may see a ride. To anyone else it does not exist. */
export const requireParticipant = <Row extends Pick<RideRecord, 'riderId' | 'driverId'>>(
  ride: Row | null,
  { rideId, userId }: RideCommand,
): Row => {
  if (ride?.riderId === userId || ride?.driverId === userId) return ride;
  throw new ApiError('not_found', `ride ${rideId} not found`);
};

export const requireRole = (ride: RideRecord, userId: string, role: Role): void => {
  if (getParticipantRole(ride, userId) !== role) {
    throw new ApiError('wrong_role', `only the ${role} of ride ${ride.id} may perform this operation`);
  }
};

export const loadRide = async (repositories: Repositories, command: RideCommand): Promise<RideRecord> =>
  requireParticipant(await repositories.rides.findById(command.rideId), command);

export const lockRide = async (repositories: Repositories, command: RideCommand): Promise<RideRecord> =>
  requireParticipant(await repositories.rides.lockById(command.rideId), command);

export const createStatusError = (ride: RideRecord, operation: string): ApiError =>
  new ApiError('invalid_ride_status', `cannot ${operation}: ride ${ride.id} has status ${ride.status}`);

export const getRideCity = (cityCatalog: CityCatalog, { cityId }: Pick<RideRecord, 'cityId'>): CityRecord => {
  const city = cityCatalog.findById(cityId);
  if (!city) throw new ApiError('service_unavailable', `city ${cityId} is not loaded yet`);
  return city;
};
