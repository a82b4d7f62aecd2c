import type { MessageRecord } from './MessageRepository';
import type { OfferSummaryRecord } from './OfferRepository';
import type { PaymentRecord } from './PaymentRepository';
import type { AvailabilityRecord, PositionRecord, TraceFix } from './PresenceRepositories';
import type { RatingRecord } from './RatingRepository';
import type { AssignmentRecord, RideRecord } from './RideRepository';
import type { ShareLinkRecord } from './ShareLinkRepository';

/** Every row of the ride tables that refers to one user. It still holds other people's data. */
export type UserRideData = {
  rides: RideRecord[];
  assignments: AssignmentRecord[];
  offers: OfferSummaryRecord[];
  payments: PaymentRecord[];
  ratings: RatingRecord[];
  sentMessages: MessageRecord[];
  shareLinks: ShareLinkRecord[];
  availability: AvailabilityRecord | null;
  position: PositionRecord | null;
  tracePoints: TraceFix[];
};

export type RideDataRepository = {
  findByUser: (userId: string) => Promise<UserRideData>;
  /** Removes the user's texts, vehicle details and position data. Rides, payments and stars remain. */
  eraseByUser: (userId: string) => Promise<void>;
};
