import { measureDistanceKm } from '@sameway/contracts';
import type { RidePosition } from '../../ports/PresenceRepositories';
import type { DropoffPhase } from '../../ports/RideRepository';
import { publishRide } from '../rides/publishRide';
import type { RideDependencies } from '../rides/rideDependencies';
import { sendRideNotification } from '../rides/rideNotifications';
import { updateRide } from '../rides/rideUpdates';

const DROPOFF_REACHED_KM = 0.1;
const DROPOFF_LEFT_KM = 0.4;

const getNextPhase = (position: RidePosition): DropoffPhase => {
  const distanceKm = measureDistanceKm(position, position.dropoff);
  if (distanceKm <= DROPOFF_REACHED_KM) return 'reached';
  return position.dropoffPhase === 'reached' && distanceKm > DROPOFF_LEFT_KM ? 'left' : position.dropoffPhase;
};

const saveDropoffPhase = async (
  dependencies: RideDependencies,
  rideId: string,
  dropoffPhase: DropoffPhase,
): Promise<void> => {
  const ride = await dependencies.database.runTransaction(async (repositories) => {
    // The next fix repeats a change that was skipped here.
    const lockedRide = await repositories.rides.tryLockById(rideId);
    if (lockedRide?.status !== 'in_progress' || lockedRide.dropoffPhase === dropoffPhase) return null;
    return updateRide(repositories, lockedRide, { dropoffPhase });
  });
  if (!ride) return;
  const context = await publishRide(dependencies, ride);
  if (dropoffPhase === 'left') {
    const text = {
      title: 'Did you finish the ride?',
      body: 'You’ve left the drop-off. Tap Complete to end it.',
    };
    sendRideNotification(dependencies.push, context, 'driver', text);
  }
};

/**
 * Reminds a driver who reached the drop-off and drove on without completing.
 * Never rejects, because the fixes behind `positions` are already stored.
 */
export const trackDropoffPhases = async (
  dependencies: RideDependencies,
  positions: RidePosition[],
): Promise<void> => {
  for (const position of positions) {
    if (position.status !== 'in_progress' || position.userId !== position.driverId) continue;
    const nextPhase = getNextPhase(position);
    if (nextPhase === position.dropoffPhase) continue;
    const { rideId } = position;
    await saveDropoffPhase(dependencies, rideId, nextPhase).catch((error: unknown) =>
      dependencies.logger.error({ rideId, err: error }, 'drop-off phase not saved'),
    );
  }
};
