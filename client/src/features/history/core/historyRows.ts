import type { RideSummary } from '@sameway/contracts';
import { isSameDay } from 'date-fns/isSameDay';

type HistoryRow = { id: string; ride: RideSummary; isFirstOfDay: boolean };

/** `rides` are ordered by `requestedAt`. Days are those of the device's time zone. */
export const buildHistoryRows = (rides: RideSummary[]): HistoryRow[] =>
  rides.map((ride, index) => {
    const previousRide = rides[index - 1];
    const isFirstOfDay = !previousRide || !isSameDay(previousRide.requestedAt, ride.requestedAt);
    return { id: ride.id, ride, isFirstOfDay };
  });
