import type { RoadRoute } from '@sameway/contracts';
import PQueue from 'p-queue';
import type { OfferSummaryRecord } from '../../ports/OfferRepository';
import type { RideRecord } from '../../ports/RideRepository';
import { publishRideChange } from '../rides/publishRide';
import { getRideCity } from '../rides/rideAccess';
import type { RideDependencies } from '../rides/rideDependencies';
import { advanceSearch, type NewOffer, type SearchStep } from './advanceSearch';
import { publishClosedOffer } from './closeOffer';
import { loadOfferView } from './offerView';
import { isSearchDue } from './searchRules';

const DISPATCH_CONCURRENCY = 4;

/** An offer without a route is better than none, and the driver's app asks for the route after accepting. */
const findPickupRoute = async (
  { routing, cityCatalog, logger }: RideDependencies,
  ride: RideRecord,
  { driver }: NewOffer,
): Promise<RoadRoute | null> => {
  try {
    const city = getRideCity(cityCatalog, ride);
    return await routing.findRoute({ city, origin: driver, destination: ride.pickup, priority: 'ride' });
  } catch (error) {
    logger.warn({ rideId: ride.id, err: error }, 'pickup route unavailable');
    return null;
  }
};

const publishNewOffer = async (
  dependencies: RideDependencies,
  ride: RideRecord,
  newOffer: NewOffer,
): Promise<void> => {
  const { database, events, push } = dependencies;
  const { id, driverId } = newOffer.offer;
  const pickupRoute = await findPickupRoute(dependencies, ride, newOffer);
  const offer = await loadOfferView(dependencies, { ...newOffer.offer, pickupRoute }, ride);
  const isStillPending = await database.offers.setPickupRoute(id, pickupRoute);
  if (!isStillPending) return;
  events.publish([{ userId: driverId, event: 'offer:new', payload: offer }]);
  const body = `${ride.pickup.label} to ${ride.dropoff.label}`;
  push.send(driverId, { id, kind: 'offer', rideId: ride.id, title: 'New ride request', body });
};

const publishSearchStep = async (dependencies: RideDependencies, step: SearchStep): Promise<void> => {
  const { previous, current, closedOffer, newOffer } = step;
  publishClosedOffer(dependencies.events, closedOffer);
  if (newOffer) await publishNewOffer(dependencies, current, newOffer);
  if (current.searchRadiusKm !== previous.searchRadiusKm) {
    const payload = { rideId: current.id, radiusKm: current.searchRadiusKm, version: current.version };
    dependencies.events.publish([{ userId: current.riderId, event: 'search:radius', payload }]);
  }
  if (current !== previous) await publishRideChange(dependencies, step, null);
};

/** Advances one search now. Never rejects: the dispatch loop repeats whatever failed or was locked. */
export const dispatchRide = async (dependencies: RideDependencies, rideId: string): Promise<void> => {
  try {
    const step = await dependencies.database.runTransaction(async (repositories) => {
      const ride = await repositories.rides.tryLockById(rideId);
      return ride?.status === 'searching' ? advanceSearch(dependencies, repositories, ride) : null;
    });
    if (step) await publishSearchStep(dependencies, step);
  } catch (error) {
    dependencies.logger.error({ rideId, err: error }, 'dispatch failed');
  }
};

/** One pass of the dispatch loop. Any number of processes may run it at once. */
export const dispatchDueRides = async (dependencies: RideDependencies): Promise<void> => {
  const { database } = dependencies;
  const rides = await database.rides.listSearches();
  if (rides.length === 0) return;
  const offersByRide = new Map<string, OfferSummaryRecord[]>(rides.map((ride) => [ride.id, []]));
  for (const offer of await database.offers.listByRides([...offersByRide.keys()])) {
    offersByRide.get(offer.rideId)?.push(offer);
  }
  const dueRides = rides.filter((ride) =>
    isSearchDue(dependencies, { ride, offers: offersByRide.get(ride.id) ?? [] }),
  );
  const queue = new PQueue({ concurrency: DISPATCH_CONCURRENCY });
  await queue.addAll(dueRides.map((ride) => () => dispatchRide(dependencies, ride.id)));
};
