import type { MessageRecord } from '@sameway/server/ports/MessageRepository';
import type { OfferRecord } from '@sameway/server/ports/OfferRepository';
import type { PaymentRecord } from '@sameway/server/ports/PaymentRepository';
import type {
  AvailabilityRecord,
  PositionRecord,
  TraceFix,
} from '@sameway/server/ports/PresenceRepositories';
import type { RatingRecord } from '@sameway/server/ports/RatingRepository';
import type { AssignmentRecord, RideRecord } from '@sameway/server/ports/RideRepository';
import type { ShareLinkRecord } from '@sameway/server/ports/ShareLinkRepository';
import type { UserRecord } from '@sameway/server/ports/UserRepository';
import type { MemoryStore } from '../memoryStore';
import { findRow } from '../tableOperations';

export type RideTables = {
  users: Map<string, UserRecord>;
  rides: Map<string, RideRecord>;
  assignments: Map<string, AssignmentRecord>;
  offers: Map<string, OfferRecord>;
  availability: Map<string, AvailabilityRecord>;
  positions: Map<string, PositionRecord>;
  tracePoints: Map<string, TraceFix & { rideId: string; driverId: string }>;
  messages: Map<string, MessageRecord>;
  shareLinks: Map<string, ShareLinkRecord>;
  ratings: Map<string, RatingRecord>;
  payments: Map<string, PaymentRecord>;
};

export const getRideTables = (store: MemoryStore): RideTables => ({
  users: store.getTable('users'),
  rides: store.getTable('rides'),
  assignments: store.getTable('assignments'),
  offers: store.getTable('offers'),
  availability: store.getTable('availability'),
  positions: store.getTable('positions'),
  tracePoints: store.getTable('tracePoints'),
  messages: store.getTable('messages'),
  shareLinks: store.getTable('shareLinks'),
  ratings: store.getTable('ratings'),
  payments: store.getTable('payments'),
});

export const findActiveRide = ({ rides }: RideTables, userId: string): RideRecord | null =>
  findRow(rides, (ride) => ride.endedAt === null && (ride.riderId === userId || ride.driverId === userId));
