import type { CallRoute, PrivacyPrefs } from '@sameway/contracts';
import {
  matchQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApi } from '../../../runtime/runtimeContext';

const PRIVACY_KEY = ['privacy'];

type PrivacyQueryOptions = { queryKey: string[]; queryFn: () => Promise<PrivacyPrefs>; gcTime: number };

const createQueryOptions = (api: CallRoute): PrivacyQueryOptions => ({
  queryKey: PRIVACY_KEY,
  queryFn: () => api('getPrivacyPrefs', {}),
  // Location reporting reads the entry without an observer.
  gcTime: Infinity,
});

export const getCachedPrivacyPrefs = (queryClient: QueryClient): PrivacyPrefs | undefined =>
  queryClient.getQueryData<PrivacyPrefs>(PRIVACY_KEY);

/** Never rejects: after a failure, the cache stays empty. */
export const prefetchPrivacyPrefs = (queryClient: QueryClient, api: CallRoute): Promise<unknown> =>
  queryClient.query(createQueryOptions(api)).catch(() => undefined);

export const subscribeToPrivacyPrefs = (queryClient: QueryClient, listener: () => void): (() => void) =>
  queryClient.getQueryCache().subscribe((event) => {
    const isSuccess = event.type === 'updated' && event.action.type === 'success';
    if (isSuccess && matchQuery({ queryKey: PRIVACY_KEY }, event.query)) listener();
  });

export const usePrivacyPrefs = (): UseQueryResult<PrivacyPrefs> => useQuery(createQueryOptions(useApi()));

/** Applies the change at once and reverts it on failure. The caller shows the error. */
export const useUpdatePrivacyPrefs = (): UseMutationResult<PrivacyPrefs, Error, Partial<PrivacyPrefs>> => {
  const api = useApi();
  const queryClient = useQueryClient();
  const mergeIntoCache = (changes: Partial<PrivacyPrefs>): void => {
    queryClient.setQueryData<PrivacyPrefs>(PRIVACY_KEY, (prefs) => prefs && { ...prefs, ...changes });
  };

  return useMutation({
    mutationKey: PRIVACY_KEY,
    // A scope sends quick successive changes in order.
    scope: { id: 'privacy' },
    mutationFn: (changes: Partial<PrivacyPrefs>) => api('updatePrivacyPrefs', { body: changes }),
    onMutate: async (changes) => {
      await queryClient.cancelQueries({ queryKey: PRIVACY_KEY });
      const previousEntries = Object.entries(getCachedPrivacyPrefs(queryClient) ?? {});
      mergeIntoCache(changes);
      return { previousValues: Object.fromEntries(previousEntries.filter(([name]) => name in changes)) };
    },
    onError: (_error, _changes, context) => mergeIntoCache(context?.previousValues ?? {}),
    onSettled: () => {
      // A refetch would overwrite the changes that are still pending.
      const isLastMutation = queryClient.isMutating({ mutationKey: PRIVACY_KEY }) === 1;
      if (isLastMutation) void queryClient.invalidateQueries({ queryKey: PRIVACY_KEY });
    },
  });
};
