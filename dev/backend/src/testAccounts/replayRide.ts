import { FREE_CANCELLATION_MS, POSITION_MAX_AGE_MS, SEARCH_TIMEOUT_MS, type Ride } from '@sameway/contracts';
import { createTrace } from '../simulation/createTrace';
import type { Session } from '../simulation/session';
import type { Account } from '../simulation/simulatedAccounts';
import { requestTrip, type Trip } from '../simulation/trips';
import type { PastRide } from './pastRides';

const APPROACH_MS = 200_000;
const BOARDING_MS = 50_000;
const DISPATCH_PASS_MS = 1_000;

type ReplayDependencies = {
  getSession: (account: Account) => Promise<Session>;
  advanceTime: (durationMs: number) => void;
  runBackgroundTasks: () => Promise<void>;
};

/** The server's own dispatch loop may hold the ride during a pass, so the offer can take several. */
const acceptOffer = async (dependencies: ReplayDependencies, driver: Session): Promise<void> => {
  for (let elapsedMs = 0; elapsedMs < POSITION_MAX_AGE_MS; elapsedMs += DISPATCH_PASS_MS) {
    const { pendingOffer } = await driver.call('getUserState', {});
    if (pendingOffer) {
      await driver.emit('offer:respond', { offerId: pendingOffer.id, response: 'accepted' });
      return;
    }
    dependencies.advanceTime(DISPATCH_PASS_MS);
    await dependencies.runBackgroundTasks();
  }
  throw new Error(`driver ${driver.user.id} received no offer within ${POSITION_MAX_AGE_MS} ms`);
};

const driveRide = async (dependencies: ReplayDependencies, driver: Session, ride: Ride): Promise<void> => {
  const params = { id: ride.id };
  dependencies.advanceTime(APPROACH_MS);
  await driver.call('arriveAtPickup', { params, body: {} });
  dependencies.advanceTime(BOARDING_MS);
  await driver.call('startRide', { params, body: {} });
  dependencies.advanceTime(Math.round(ride.durationMin * 60_000));
  const positions = createTrace({ ...ride, polyline: ride.route });
  await driver.call('completeRide', { params, body: { positions } });
  await driver.call('confirmPayment', { params, body: { isPaymentReceived: true } });
};

/** Takes `pastRide` from request to outcome through the API, starting at the server's current time. */
export const replayRide = async (
  dependencies: ReplayDependencies,
  pastRide: PastRide,
  trip: Trip,
): Promise<void> => {
  const rider = await dependencies.getSession(pastRide.rider);
  const request = { ...trip, paymentType: pastRide.paymentType };
  if (pastRide.outcome === 'expired') {
    await requestTrip(rider, { ...request, class: pastRide.class });
    dependencies.advanceTime(SEARCH_TIMEOUT_MS);
    await dependencies.runBackgroundTasks();
    return;
  }

  const driver = await dependencies.getSession(pastRide.driver);
  await driver.call('setAvailability', { body: { online: true } });
  await driver.call('uploadPositions', { body: { positions: [trip.pickup] } });
  await dependencies.runBackgroundTasks();
  const ride = await requestTrip(rider, { ...request, class: driver.user.vehicle?.class ?? 'economy' });
  await acceptOffer(dependencies, driver);

  const params = { id: ride.id };
  if (pastRide.outcome === 'cancelled') {
    dependencies.advanceTime(FREE_CANCELLATION_MS + BOARDING_MS);
    await rider.call('cancelRide', { params, body: { acceptedFee: ride.lateCancellationFee } });
  } else {
    await driveRide(dependencies, driver, ride);
    await driver.call('rateRide', { params, body: { stars: pastRide.driverStars } });
    if (pastRide.riderRating) await rider.call('rateRide', { params, body: pastRide.riderRating });
  }
  await driver.call('setAvailability', { body: { online: false } });
};
