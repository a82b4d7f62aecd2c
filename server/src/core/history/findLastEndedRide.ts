import type { HistoryRecord, RideRepository } from '../../ports/RideRepository';

// History is in request order, and a driver may accept a ride that was requested before their previous ones.
const EXAMINED_RIDE_COUNT = 10;

type EndedRide = { record: HistoryRecord; endedAt: Date };

/** The ride that ended last for the user. For a driver who cancelled, it ended with the cancellation. */
export const findLastEndedRide = async (rides: RideRepository, userId: string): Promise<EndedRide | null> => {
  const records = await rides.listHistory(userId, { cursor: null, limit: EXAMINED_RIDE_COUNT });
  const endedRides = records.flatMap((record) => {
    const endedAt = record.assignmentCancelledAt ?? record.endedAt;
    return endedAt ? [{ record, endedAt }] : [];
  });
  return endedRides.sort((first, second) => second.endedAt.getTime() - first.endedAt.getTime())[0] ?? null;
};
