import type { DestinationFilter } from '@sameway/contracts';

export type CurrentActivity = {
  /** A suspended driver reads as offline, since they get no offers. */
  isOnline: boolean;
  destinationFilter: DestinationFilter | null;
  hasPendingOffer: boolean;
  hasActiveRide: boolean;
};

/** For a driver who cancelled, the ride ended with the cancellation, and is not completed. */
export type EndedRide = {
  rideId: string;
  endedAt: Date;
  isCompleted: boolean;
  /** The user drove the ride, and its payment is pending. */
  isAwaitingPaymentConfirmation: boolean;
  isRatedOrSkipped: boolean;
};

/** Summaries of one user's rides in both roles. Every online driver polls them, so each is one narrow query. */
export type ActivityRepository = {
  getCurrent: (userId: string) => Promise<CurrentActivity>;
  findLastEndedRide: (userId: string) => Promise<EndedRide | null>;
};
