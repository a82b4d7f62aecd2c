import { RATING_WINDOW_MS, type RideSummary } from '@sameway/contracts';
import type { PaymentRecord } from '../../ports/PaymentRepository';
import type { RatingRecord } from '../../ports/RatingRepository';
import type { RideSummaryRecord } from '../../ports/RideRepository';
import { toPayment } from '../payments/paymentView';
import { getParticipantRole } from './rideAccess';

export const formatTime = (time: Date | null): string | null => time?.toISOString() ?? null;

export const isRatingWindowOpen = (ride: RideSummaryRecord, now: Date): boolean =>
  ride.status === 'completed' &&
  ride.endedAt !== null &&
  now.getTime() - ride.endedAt.getTime() <= RATING_WINDOW_MS;

type SummarySource = { ride: RideSummaryRecord; payment: PaymentRecord | null; ratings: RatingRecord[] };

export const toRideSummary = (
  { ride, payment, ratings }: SummarySource,
  viewerId: string,
  now: Date,
): RideSummary => {
  const rating = ratings.find(({ rideId, raterId }) => rideId === ride.id && raterId === viewerId);
  return {
    id: ride.id,
    status: ride.status,
    viewerRole: getParticipantRole(ride, viewerId),
    class: ride.class,
    pickup: ride.pickup,
    dropoff: ride.dropoff,
    currency: ride.currency,
    fareLow: ride.fareLow,
    fareHigh: ride.fareHigh,
    fareFinal: ride.fareFinal,
    payment: payment && toPayment(payment),
    requestedAt: ride.requestedAt.toISOString(),
    endedAt: formatTime(ride.endedAt),
    cancelledBy: ride.cancelledBy,
    rating: rating ? { stars: rating.stars, tags: rating.tags, comment: rating.comment } : null,
    canRate: !rating && isRatingWindowOpen(ride, now),
  };
};
