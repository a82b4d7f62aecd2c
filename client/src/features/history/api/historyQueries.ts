import type { RideSummary } from '@sameway/contracts';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useApi } from '../../../runtime/runtimeContext';
import { useRideRecordPages } from '../../ride/useRideRecordPages';

export const useRideHistory = (): UseInfiniteQueryResult<RideSummary[]> => {
  const api = useApi();
  return useRideRecordPages('history', (request) => api('listRides', request));
};
