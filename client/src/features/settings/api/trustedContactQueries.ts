import type { TrustedContact } from '@sameway/contracts';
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

const TRUSTED_CONTACTS_KEY = ['trustedContacts'];

/** `id` is absent until the contact has been saved. */
type TrustedContactDraft = Omit<TrustedContact, 'id'> & { id?: string };

const updateCache = (
  queryClient: QueryClient,
  update: (contacts: TrustedContact[]) => TrustedContact[],
): void => {
  queryClient.setQueryData<TrustedContact[]>(
    TRUSTED_CONTACTS_KEY,
    (contacts) => contacts && update(contacts),
  );
};

// A request that timed out may still have changed the list, so failures refetch too.
const refetchContacts = (queryClient: QueryClient): void =>
  void queryClient.invalidateQueries({ queryKey: TRUSTED_CONTACTS_KEY });

export const useTrustedContacts = (): UseQueryResult<TrustedContact[]> => {
  const api = useApi();
  return useQuery({
    queryKey: TRUSTED_CONTACTS_KEY,
    queryFn: async ({ signal }) => (await api('listTrustedContacts', { signal })).items,
  });
};

export const useSaveTrustedContact = (): UseMutationResult<TrustedContact, Error, TrustedContactDraft> => {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ id, ...body }: TrustedContactDraft) =>
      id === undefined
        ? api('addTrustedContact', { body })
        : api('updateTrustedContact', { params: { id }, body }),
    onSuccess: (savedContact) =>
      updateCache(queryClient, (contacts) =>
        contacts.some(({ id }) => id === savedContact.id)
          ? contacts.map((contact) => (contact.id === savedContact.id ? savedContact : contact))
          : [...contacts, savedContact],
      ),
    onSettled: () => refetchContacts(queryClient),
  });
};

export const useRemoveTrustedContact = (): UseMutationResult<void, Error, string> => {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id: string) =>
      api('removeTrustedContact', { params: { id } }).catch((error: unknown) => {
        // A retry after a lost response finds the contact already removed.
        if (!hasErrorCode(error, 'not_found')) throw error;
      }),
    onSuccess: (_result, id) =>
      updateCache(queryClient, (contacts) => contacts.filter((contact) => contact.id !== id)),
    onSettled: () => refetchContacts(queryClient),
  });
};
