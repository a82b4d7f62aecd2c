import type { RideRepositories } from '@sameway/server/ports/RideRepositories';
import type { MemoryStore } from '../memoryStore';
import { createMemoryActivityRepository } from './memoryActivityRepository';
import {
  createMemoryAssignmentRepository,
  createMemoryOfferRepository,
  createMemoryRideRepository,
} from './memoryDispatchRepositories';
import {
  createMemoryAvailabilityRepository,
  createMemoryPositionRepository,
} from './memoryPresenceRepositories';
import { createMemoryRideDataRepository } from './memoryRideDataRepository';
import {
  createMemoryMessageRepository,
  createMemoryPaymentRepository,
  createMemoryRatingRepository,
  createMemoryShareLinkRepository,
} from './memoryRideRecordRepositories';
import { getRideTables } from './rideTables';

export const createMemoryRideRepositories = (store: MemoryStore): RideRepositories => {
  const tables = getRideTables(store);
  return {
    rides: createMemoryRideRepository(tables),
    assignments: createMemoryAssignmentRepository(tables),
    offers: createMemoryOfferRepository(tables),
    availability: createMemoryAvailabilityRepository(tables),
    positions: createMemoryPositionRepository(tables),
    messages: createMemoryMessageRepository(tables),
    shareLinks: createMemoryShareLinkRepository(tables),
    ratings: createMemoryRatingRepository(tables),
    payments: createMemoryPaymentRepository(tables),
    activity: createMemoryActivityRepository(tables),
    rideData: createMemoryRideDataRepository(tables),
  };
};
