import type { Address, Page, RideSummary } from '@sameway/contracts';
import type { HistoryRecord } from '../../ports/RideRepository';
import type { RideDependencies } from '../rides/rideDependencies';
import { toRideSummary } from '../rides/rideSummaryView';
import { buildNextCursor, parsePageQuery } from './pagination';

const MAX_RECENT_DESTINATION_COUNT = 6;

/** A driver who cancelled learns nothing about the rest of the ride. */
const hideOutcome = (record: HistoryRecord): HistoryRecord => ({
  ...record,
  status: 'cancelled',
  cancelledBy: 'driver',
  endedAt: record.assignmentCancelledAt,
  fareFinal: null,
});

export const listRides = async (
  { database, time }: RideDependencies,
  { userId, cursor }: { userId: string; cursor?: string },
): Promise<Page<RideSummary>> => {
  const records = await database.rides.listHistory(userId, parsePageQuery(cursor));
  const visibleRideIds = records.filter((record) => !record.assignmentCancelledAt).map((record) => record.id);
  const [payments, ratings] = await Promise.all([
    database.payments.listByRides(visibleRideIds),
    database.ratings.list([userId], visibleRideIds),
  ]);
  const items = records.map((record) => {
    const ride = record.assignmentCancelledAt ? hideOutcome(record) : record;
    const payment = payments.find(({ rideId }) => rideId === ride.id) ?? null;
    return toRideSummary({ ride, payment, ratings }, userId, time.getNow());
  });
  return { items, nextCursor: buildNextCursor(records, (record) => record.requestedAt) };
};

export const listRecentDestinations = async (
  { database }: RideDependencies,
  userId: string,
): Promise<Address[]> => {
  const records = await database.rides.listHistory(userId, parsePageQuery(undefined));
  return records
    .filter((record) => record.riderId === userId && record.status === 'completed')
    .map((record) => record.dropoff)
    .filter(
      (dropoff, index, dropoffs) => dropoffs.findIndex(({ label }) => label === dropoff.label) === index,
    )
    .slice(0, MAX_RECENT_DESTINATION_COUNT);
};
