import { SEARCH_RADII_KM, SEARCH_STEP_MS, SEARCH_TIMEOUT_MS } from '@sameway/contracts';
import type { OfferSummaryRecord } from '../../ports/OfferRepository';
import type { AvailableDriver } from '../../ports/PresenceRepositories';
import type { SearchRecord } from '../../ports/RideRepository';
import type { RideDependencies } from '../rides/rideDependencies';
import { findEligibleDrivers } from './eligibility';

const REOFFER_DELAY_MS = 60_000;
const MAX_CANDIDATE_COUNT = 200;

export type Search = { ride: SearchRecord; offers: OfferSummaryRecord[] };

type IndexDependencies = Pick<RideDependencies, 'driverIndex' | 'time'>;

export const getSearchDeadline = (ride: SearchRecord): Date =>
  new Date(ride.searchStartedAt.getTime() + SEARCH_TIMEOUT_MS);

export const getSearchRadiusKm = (ride: SearchRecord, now: Date): number => {
  const elapsedMs = now.getTime() - ride.searchStartedAt.getTime();
  return (
    SEARCH_RADII_KM.findLast((_radiusKm, step) => elapsedMs >= step * SEARCH_STEP_MS) ?? SEARCH_RADII_KM[0]
  );
};

/** The eligible drivers inside the current radius who have not declined or cancelled this ride. */
export const findSearchDrivers = (
  dependencies: IndexDependencies,
  { ride, offers }: Search,
): AvailableDriver[] => {
  // On a searching ride, an accepted offer belongs to a driver who cancelled.
  const refusals = offers.filter(({ response }) => response === 'declined' || response === 'accepted');
  const refusingDriverIds = new Set(refusals.map((offer) => offer.driverId));
  return findEligibleDrivers(dependencies, {
    pickup: ride.pickup,
    dropoff: ride.dropoff,
    class: ride.class,
    radiusKm: getSearchRadiusKm(ride, dependencies.time.getNow()),
    limit: MAX_CANDIDATE_COUNT,
    isExcluded: (driver) => refusingDriverIds.has(driver.driverId),
  });
};

/** In offer order: nearest first, then those whose offer timed out at least a minute ago. */
export const listOfferCandidates = (dependencies: IndexDependencies, search: Search): AvailableDriver[] => {
  const nowMs = dependencies.time.getNow().getTime();
  const timeouts = search.offers.filter((offer) => offer.response === 'timeout');
  const listTimeouts = (driver: AvailableDriver): OfferSummaryRecord[] =>
    timeouts.filter((offer) => offer.driverId === driver.driverId);
  const isOldTimeout = (offer: OfferSummaryRecord): boolean =>
    nowMs - offer.expiresAt.getTime() >= REOFFER_DELAY_MS;

  return findSearchDrivers(dependencies, search)
    .filter((driver) => listTimeouts(driver).every(isOldTimeout))
    .sort((first, second) => listTimeouts(first).length - listTimeouts(second).length);
};

/** Whether `advanceSearch` has anything to do. It needs no query, so an idle search costs no transaction. */
export const isSearchDue = (dependencies: IndexDependencies, search: Search): boolean => {
  const { ride, offers } = search;
  const now = dependencies.time.getNow();
  if (now >= getSearchDeadline(ride) || getSearchRadiusKm(ride, now) > ride.searchRadiusKm) return true;
  const pendingOffer = offers.find((offer) => offer.response === 'pending');
  if (pendingOffer) return now >= pendingOffer.expiresAt;
  return listOfferCandidates(dependencies, search).some((driver) => !driver.hasPendingOffer);
};
