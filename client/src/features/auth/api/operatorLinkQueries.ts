import type { OperatorLinks } from '@sameway/contracts';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../../../runtime/runtimeContext';

export const useOperatorLinks = (): UseQueryResult<OperatorLinks> => {
  const api = useApi();
  return useQuery({
    queryKey: ['operatorLinks'],
    queryFn: ({ signal }) => api('getOperatorLinks', { signal }),
  });
};
