import type { Earnings } from '@sameway/contracts';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../../../runtime/runtimeContext';
import { RIDE_RECORDS_KEY } from '../../ride/rideKeys';

// A ride's outcome invalidates the query. The interval only moves "today" on a screen that stays open past midnight.
const CURRENT_WEEK_REFETCH_INTERVAL_MS = 600_000;

/** `weekOffset` 0 is the current week, 1 the week before it. */
export const useEarnings = (weekOffset = 0): UseQueryResult<Earnings> => {
  const api = useApi();
  return useQuery({
    queryKey: [...RIDE_RECORDS_KEY, 'earnings', weekOffset],
    queryFn: ({ signal }) => api('getEarnings', { query: { weekOffset }, signal }),
    refetchInterval: weekOffset === 0 && CURRENT_WEEK_REFETCH_INTERVAL_MS,
  });
};
