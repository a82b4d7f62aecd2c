import type { ShareLink } from '@sameway/contracts';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApi } from '../../../runtime/runtimeContext';

type LinkUpdate = (links: ShareLink[]) => ShareLink[];

const getShareLinksKey = (rideId: string): string[] => ['shareLinks', rideId];

export const useShareLinks = (rideId: string): UseQueryResult<ShareLink[]> => {
  const api = useApi();
  return useQuery({
    queryKey: getShareLinksKey(rideId),
    queryFn: async ({ signal }) => (await api('listShareLinks', { params: { id: rideId }, signal })).items,
  });
};

const useLinkCache = (
  rideId: string,
): { updateLinks: (update: LinkUpdate) => void; refreshLinks: () => void } => {
  const queryClient = useQueryClient();
  const queryKey = getShareLinksKey(rideId);
  return {
    updateLinks: (update) =>
      void queryClient.setQueryData<ShareLink[]>(queryKey, (links = []) => update(links)),
    // After a failure too: the request may have taken effect although its response was lost.
    refreshLinks: () => void queryClient.invalidateQueries({ queryKey }),
  };
};

/** The variable is a contact's id, or null. The server reuses the active link for either. */
export const useCreateShareLink = (rideId: string): UseMutationResult<ShareLink, Error, string | null> => {
  const api = useApi();
  const { updateLinks, refreshLinks } = useLinkCache(rideId);
  return useMutation({
    mutationFn: (contactId: string | null) =>
      api('createShareLink', { params: { id: rideId }, body: { contactId: contactId ?? undefined } }),
    onSuccess: (link) =>
      updateLinks((links) => (links.some(({ token }) => token === link.token) ? links : [...links, link])),
    onSettled: refreshLinks,
  });
};

/** A link stays listed until the server confirms, so the list never claims that a working link has stopped. */
export const useRevokeShareLink = ({ rideId, token }: ShareLink): UseMutationResult<void, Error, void> => {
  const api = useApi();
  const { updateLinks, refreshLinks } = useLinkCache(rideId);
  return useMutation({
    mutationFn: () => api('revokeShareLink', { params: { token } }),
    onSuccess: () => updateLinks((links) => links.filter((link) => link.token !== token)),
    onSettled: refreshLinks,
  });
};

export const useRevokeAllShareLinks = (rideId: string): UseMutationResult<void, Error, void> => {
  const api = useApi();
  const { updateLinks, refreshLinks } = useLinkCache(rideId);
  return useMutation({
    mutationFn: () => api('revokeAllShareLinks', { params: { id: rideId } }),
    onSuccess: () => updateLinks(() => []),
    onSettled: refreshLinks,
  });
};
