import type { SavedAddress } from '@sameway/contracts';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../../../runtime/runtimeContext';
import { ignoreNotFound } from '../../connectivity/ignoreNotFound';
import { useListCache } from '../../connectivity/useListCache';
import { sortSavedAddresses } from '../core/addresses';

const SAVED_ADDRESSES_KEY = ['savedAddresses'];

/** `id` is absent until the address has been saved. */
export type SavedAddressDraft = Omit<SavedAddress, 'id'> & { id?: string };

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
  const { upsertItem, refetchItems } = useListCache<SavedAddress>(SAVED_ADDRESSES_KEY);
  return useMutation({
    mutationFn: ({ id, ...body }: SavedAddressDraft) =>
      id === undefined
        ? api('addSavedAddress', { body })
        : api('updateSavedAddress', { params: { id }, body }),
    onSuccess: upsertItem,
    onSettled: refetchItems,
  });
};

export const useRemoveSavedAddress = (): UseMutationResult<void, Error, string> => {
  const api = useApi();
  const { removeItem, refetchItems } = useListCache<SavedAddress>(SAVED_ADDRESSES_KEY);
  return useMutation({
    mutationFn: (id: string) => api('removeSavedAddress', { params: { id } }).catch(ignoreNotFound),
    onSuccess: (_result, id) => removeItem(id),
    onSettled: refetchItems,
  });
};
