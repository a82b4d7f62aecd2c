import type { ActivityRepository } from './ActivityRepository';
import type { MessageRepository } from './MessageRepository';
import type { OfferRepository } from './OfferRepository';
import type { PaymentRepository } from './PaymentRepository';
import type { AvailabilityRepository, PositionRepository } from './PresenceRepositories';
import type { RatingRepository } from './RatingRepository';
import type { RideDataRepository } from './RideDataRepository';
import type { AssignmentRepository, RideRepository } from './RideRepository';
import type { ShareLinkRepository } from './ShareLinkRepository';

export type RideRepositories = {
  rides: RideRepository;
  assignments: AssignmentRepository;
  offers: OfferRepository;
  availability: AvailabilityRepository;
  positions: PositionRepository;
  messages: MessageRepository;
  shareLinks: ShareLinkRepository;
  ratings: RatingRepository;
  payments: PaymentRepository;
  activity: ActivityRepository;
  rideData: RideDataRepository;
};
