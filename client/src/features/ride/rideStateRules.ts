import { isRideActive, type Availability, type Offer, type Ride } from '@sameway/contracts';

/** `GET /me/state`, with each ride cached under its own key. */
export type CachedUserState = {
  availability: Availability;
  activeRideId: string | null;
  completedRideId: string | null;
  pendingOffer: Offer | null;
};

/** Ratings and profiles change without `version`, so `serverTime` orders snapshots of one version. */
export const isOlderSnapshot = (ride: Ride, cachedRide: Ride): boolean =>
  ride.version === cachedRide.version
    ? Date.parse(ride.serverTime) < Date.parse(cachedRide.serverTime)
    : ride.version < cachedRide.version;

export const hasOutcomeChanged = (ride: Ride, cachedRide: Ride): boolean =>
  isRideActive(ride.status) !== isRideActive(cachedRide.status) ||
  ride.payment?.status !== cachedRide.payment?.status ||
  ride.rating?.stars !== cachedRide.rating?.stars;

/** A driver who cancelled loses access to the ride. This stands for their last event when it was lost. */
export const toCancelledByDriver = (ride: Ride): Ride => ({
  ...ride,
  status: 'cancelled',
  cancelledBy: 'driver',
  version: ride.version + 1,
});

/** The user state that `ride` implies. A driver cannot go offline during a ride. */
export const inferUserState = (ride: Ride): CachedUserState => ({
  availability: { online: ride.viewerRole === 'driver' },
  activeRideId: isRideActive(ride.status) ? ride.id : null,
  completedRideId: null,
  pendingOffer: null,
});

export const withRide = (state: CachedUserState, ride: Ride): CachedUserState => {
  if (isRideActive(ride.status)) {
    return { ...state, activeRideId: ride.id, completedRideId: null, pendingOffer: null };
  }
  if (ride.id !== state.activeRideId) return state;
  return { ...state, activeRideId: null, completedRideId: ride.status === 'completed' ? ride.id : null };
};

export const withOffer = (state: CachedUserState, offer: Offer): CachedUserState => {
  const isSuperseded =
    state.pendingOffer !== null && Date.parse(state.pendingOffer.sentAt) > Date.parse(offer.sentAt);
  return isSuperseded || state.activeRideId === offer.rideId ? state : { ...state, pendingOffer: offer };
};

export const withoutOffer = (state: CachedUserState, offerId: string): CachedUserState =>
  state.pendingOffer?.id === offerId ? { ...state, pendingOffer: null } : state;

export const withAvailability = (state: CachedUserState, availability: Availability): CachedUserState => ({
  ...state,
  availability,
  pendingOffer: availability.online ? state.pendingOffer : null,
});
