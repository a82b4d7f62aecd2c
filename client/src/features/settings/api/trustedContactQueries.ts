import type { TrustedContact } from '@sameway/contracts';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../../../runtime/runtimeContext';
import { ignoreNotFound } from '../../connectivity/ignoreNotFound';
import { useListCache } from '../../connectivity/useListCache';

const TRUSTED_CONTACTS_KEY = ['trustedContacts'];

/** `id` is absent until the contact has been saved. */
type TrustedContactDraft = Omit<TrustedContact, 'id'> & { id?: string };

export const useTrustedContacts = (): UseQueryResult<TrustedContact[]> => {
  const api = useApi();
  return useQuery({
    queryKey: TRUSTED_CONTACTS_KEY,
    queryFn: async ({ signal }) => (await api('listTrustedContacts', { signal })).items,
  });
};

export const useSaveTrustedContact = (): UseMutationResult<TrustedContact, Error, TrustedContactDraft> => {
  const api = useApi();
  const { upsertItem, refetchItems } = useListCache<TrustedContact>(TRUSTED_CONTACTS_KEY);
  return useMutation({
    mutationFn: ({ id, ...body }: TrustedContactDraft) =>
      id === undefined
        ? api('addTrustedContact', { body })
        : api('updateTrustedContact', { params: { id }, body }),
    onSuccess: upsertItem,
    onSettled: refetchItems,
  });
};

export const useRemoveTrustedContact = (): UseMutationResult<void, Error, string> => {
  const api = useApi();
  const { removeItem, refetchItems } = useListCache<TrustedContact>(TRUSTED_CONTACTS_KEY);
  return useMutation({
    mutationFn: (id: string) => api('removeTrustedContact', { params: { id } }).catch(ignoreNotFound),
    onSuccess: (_result, id) => removeItem(id),
    onSettled: refetchItems,
  });
};
