import type { SavedAddress } from '@sameway/contracts';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApi } from '../../../runtime/runtimeContext';
import { hasErrorCode } from '../../connectivity/errorMessages';
import { sortSavedAddresses } from '../core/addresses';

const SAVED_ADDRESSES_KEY = ['savedAddresses'];

/** `id` is absent until the address has been saved. */
export type SavedAddressDraft = Omit<SavedAddress, 'id'> & { id?: string };

const updateCache = (queryClient: QueryClient, update: (list: SavedAddress[]) => SavedAddress[]): void => {
  queryClient.setQueryData<SavedAddress[]>(SAVED_ADDRESSES_KEY, (list) => list && update(list));
  void queryClient.invalidateQueries({ queryKey: SAVED_ADDRESSES_KEY });
};

/** Home, then Work, then the others. */
export const useSavedAddresses = (): UseQueryResult<SavedAddress[]> => {
  const api = useApi();
  return useQuery({
    queryKey: SAVED_ADDRESSES_KEY,
    queryFn: async () => (await api('listSavedAddresses', {})).items,
    select: sortSavedAddresses,
  });
};

export const useSaveAddress = (): UseMutationResult<SavedAddress, Error, SavedAddressDraft> => {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ id, ...body }: SavedAddressDraft) =>
      id === undefined
        ? api('addSavedAddress', { body })
        : api('updateSavedAddress', { params: { id }, body }),
    onSuccess: (saved) =>
      updateCache(queryClient, (list) =>
        list.some(({ id }) => id === saved.id)
          ? list.map((other) => (other.id === saved.id ? saved : other))
          : [...list, saved],
      ),
  });
};

export const useRemoveSavedAddress = (): UseMutationResult<void, Error, string> => {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id: string) =>
      api('removeSavedAddress', { params: { id } }).catch((error: unknown) => {
        // A retry after a lost response finds the address already removed.
        if (!hasErrorCode(error, 'not_found')) throw error;
      }),
    onSuccess: (_result, id) => updateCache(queryClient, (list) => list.filter((saved) => saved.id !== id)),
  });
};
