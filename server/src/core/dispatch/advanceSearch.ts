import { randomUUID } from 'node:crypto';
import { OFFER_TIMEOUT_MS } from '@sameway/contracts';
import type { Repositories } from '../../ports/Database';
import type { OfferRecord } from '../../ports/OfferRepository';
import type { AvailableDriver } from '../../ports/PresenceRepositories';
import type { RideRecord } from '../../ports/RideRepository';
import type { RideChange } from '../rides/publishRide';
import type { RideDependencies } from '../rides/rideDependencies';
import { endRide, updateRide } from '../rides/rideUpdates';
import { closePendingOffer, type ClosedOffer } from './closeOffer';
import { getSearchDeadline, getSearchRadiusKm, listOfferCandidates, type Search } from './searchRules';

export type NewOffer = { offer: OfferRecord; driver: AvailableDriver };
export type SearchStep = RideChange & { closedOffer: ClosedOffer | null; newOffer: NewOffer | null };

const createNextOffer = async (
  dependencies: RideDependencies,
  repositories: Repositories,
  search: Search,
): Promise<NewOffer | null> => {
  const candidates = listOfferCandidates(dependencies, search);
  if (candidates.length === 0) return null;
  const candidateIds = candidates.map((candidate) => candidate.driverId);
  const driverId = await repositories.availability.lockFirstFreeDriver(candidateIds, search.ride.class);
  const driver = candidates.find((candidate) => candidate.driverId === driverId);
  if (!driver) return null;

  const now = dependencies.time.getNow();
  const offer: OfferRecord = {
    id: randomUUID(),
    rideId: search.ride.id,
    driverId: driver.driverId,
    sentAt: now,
    expiresAt: new Date(Math.min(now.getTime() + OFFER_TIMEOUT_MS, getSearchDeadline(search.ride).getTime())),
    response: 'pending',
    pickupRoute: null,
  };
  await repositories.offers.insert(offer);
  return { offer, driver };
};

/** Applies every deadline that has passed to a locked, searching ride, then offers it to the next driver. */
export const advanceSearch = async (
  dependencies: RideDependencies,
  repositories: Repositories,
  ride: RideRecord,
): Promise<SearchStep> => {
  const now = dependencies.time.getNow();
  const storedOffers = await repositories.offers.listByRides([ride.id]);
  const overdueOffers = storedOffers.filter((offer) => offer.expiresAt <= now);
  const closedOffer = await closePendingOffer(repositories, overdueOffers, 'timeout');
  const offers = storedOffers.map((offer) => (offer.id === closedOffer?.id ? closedOffer : offer));

  const deadline = getSearchDeadline(ride);
  if (now >= deadline) {
    const current = await endRide(repositories, ride, {
      changes: { status: 'expired', endedAt: deadline },
      now,
    });
    return { previous: ride, current, closedOffer, newOffer: null };
  }

  const searchRadiusKm = getSearchRadiusKm(ride, now);
  const current =
    searchRadiusKm > ride.searchRadiusKm ? await updateRide(repositories, ride, { searchRadiusKm }) : ride;
  const hasPendingOffer = offers.some((offer) => offer.response === 'pending');
  const newOffer = hasPendingOffer
    ? null
    : await createNextOffer(dependencies, repositories, { ride: current, offers });
  return { previous: ride, current, closedOffer, newOffer };
};
