import {
  isDriverUnreachable,
  measureDistanceKm,
  measureHeading,
  OFFER_TIMEOUT_MS,
  type Offer,
  type Ride,
} from '@sameway/contracts';
import type { AvailableDriver } from '@sameway/server/ports/PresenceRepositories';
import seedrandom from 'seedrandom';
import { STEP_SECONDS } from './car';
import { chooseRiderReply } from './chatReplies';
import { readConversation } from './conversation';
import { ignoreRefusals, type Session } from './session';
import { findReachableAddress, requestTrip, type Trip } from './trips';

const REQUEST_DELAY_SECONDS = 8;
const REPEAT_REQUEST_DELAY_SECONDS = 25;
const SEARCH_LIMIT_MS = OFFER_TIMEOUT_MS + 5_000;
const PICKUP_DISTANCE_KM = 0.4;
const TRIP_DISTANCE_KM = 2.2;

type RiderOptions = { session: Session; listHumanDrivers: () => Promise<AvailableDriver[]> };

type SimulatedRider = {
  runStep: () => Promise<void>;
  isOwnOffer: (offer: Offer) => boolean;
  /** Cancels the current search and delays the next, which frees the driver for another rider's request. */
  deferRequests: () => void;
};

/** A rider who requests a ride near each person who is online as a driver. */
export const createSimulatedRider = ({ session, listHumanDrivers }: RiderOptions): SimulatedRider => {
  const random = seedrandom(session.user.phone);
  // Offers for a request arrive before its response, so they are recognised by trip instead of by ride id.
  let currentTrip: Trip | null = null;
  let delaySeconds = REQUEST_DELAY_SECONDS;
  let isDeferring = false;

  const findTrip = async (driver: AvailableDriver): Promise<Trip | null> => {
    const { destinationFilter } = driver;
    const heading = destinationFilter ? measureHeading(driver, destinationFilter) : 360 * random();
    const maxDistanceKm = destinationFilter ? measureDistanceKm(driver, destinationFilter) : Infinity;
    const pickup = await findReachableAddress(session, {
      origin: driver,
      distanceKm: PICKUP_DISTANCE_KM,
      heading,
    });
    if (!pickup) return null;
    const distanceKm = Math.min(TRIP_DISTANCE_KM, maxDistanceKm);
    const dropoff = await findReachableAddress(session, { origin: pickup, distanceKm, heading });
    return dropoff && { pickup, dropoff };
  };

  const requestWhenDue = async (): Promise<void> => {
    const driver = (await listHumanDrivers()).find(({ hasPendingOffer }) => !hasPendingOffer);
    delaySeconds = driver
      ? delaySeconds - STEP_SECONDS
      : Math.max(REQUEST_DELAY_SECONDS, delaySeconds - STEP_SECONDS);
    if (!driver || delaySeconds > 0) return;

    delaySeconds = REPEAT_REQUEST_DELAY_SECONDS;
    isDeferring = false;
    currentTrip = await findTrip(driver);
    if (!currentTrip) return;
    await requestTrip(session, {
      ...currentTrip,
      class: driver.class,
      paymentType: 'cash',
      pickupNote: 'Blue door, by the bakery',
    });
  };

  const followRide = async (ride: Ride): Promise<void> => {
    const request = { params: { id: ride.id }, body: {} };
    const nowMs = Date.parse(ride.serverTime);
    if (ride.status === 'searching') {
      const isOverdue = nowMs - Date.parse(ride.searchStartedAt) > SEARCH_LIMIT_MS;
      if (isDeferring || isOverdue) await session.call('cancelRide', request);
    } else if (isDriverUnreachable(ride, nowMs)) {
      await session.call(ride.status === 'in_progress' ? 'completeRide' : 'cancelRide', request);
    } else {
      const conversation = await readConversation(session, ride);
      const message = conversation.unansweredMessage;
      if (message) await conversation.reply(message, chooseRiderReply(ride, message.text));
    }
  };

  const runStep = async (): Promise<void> => {
    const { activeRide, completedRide } = await session.call('getUserState', {});
    currentTrip = activeRide;
    if (activeRide) {
      // The driver may end the ride between the state request and the action.
      await ignoreRefusals(followRide(activeRide), ['invalid_ride_status', 'chat_closed']);
    } else if (completedRide?.canRate) {
      await session.call('rateRide', {
        params: { id: completedRide.id },
        body: { stars: 5, tags: ['Safe driving'] },
      });
    } else {
      await requestWhenDue();
    }
  };

  return {
    runStep,
    isOwnOffer: ({ pickup, dropoff }) =>
      currentTrip !== null &&
      measureDistanceKm(pickup, currentTrip.pickup) === 0 &&
      measureDistanceKm(dropoff, currentTrip.dropoff) === 0,
    deferRequests: () => {
      isDeferring = true;
      delaySeconds = REPEAT_REQUEST_DELAY_SECONDS;
    },
  };
};
