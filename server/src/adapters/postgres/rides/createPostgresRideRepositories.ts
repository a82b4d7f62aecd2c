import type { RideRepositories } from '../../../ports/RideRepositories';
import type { SqlClient } from '../sqlClient';
import { createActivityRepository } from './activityRepository';
import { createAvailabilityRepository } from './availabilityRepository';
import { createMessageRepository } from './messageRepository';
import { createOfferRepository } from './offerRepository';
import { createPaymentRepository } from './paymentRepository';
import { createPositionRepository } from './positionRepository';
import { createRatingRepository } from './ratingRepository';
import { createRideDataRepository } from './rideDataRepository';
import { createAssignmentRepository, createRideRepository } from './rideRepository';
import { createShareLinkRepository } from './shareLinkRepository';

export const createPostgresRideRepositories = (sql: SqlClient): RideRepositories => ({
  rides: createRideRepository(sql),
  assignments: createAssignmentRepository(sql),
  offers: createOfferRepository(sql),
  availability: createAvailabilityRepository(sql),
  positions: createPositionRepository(sql),
  messages: createMessageRepository(sql),
  shareLinks: createShareLinkRepository(sql),
  ratings: createRatingRepository(sql),
  payments: createPaymentRepository(sql),
  activity: createActivityRepository(sql),
  rideData: createRideDataRepository(sql),
});
