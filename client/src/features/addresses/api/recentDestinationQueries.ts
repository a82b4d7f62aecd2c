import type { Address } from '@sameway/contracts';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../../../runtime/runtimeContext';
import { RIDE_RECORDS_KEY } from '../../ride/rideKeys';

export const useRecentDestinations = (): UseQueryResult<Address[]> => {
  const api = useApi();
  return useQuery({
    queryKey: [...RIDE_RECORDS_KEY, 'recentDestinations'],
    queryFn: async () => (await api('listRecentDestinations', {})).items,
  });
};
