import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { format } from 'date-fns/format';
import { useRuntime } from '../../../runtime/runtimeContext';

const EXPORT_INDENT_WIDTH = 2;

/** Fetches the export and hands it to the system's share sheet as a file. */
export const useExportData = (): UseMutationResult<void, Error, void> => {
  const { api, services } = useRuntime();
  return useMutation({
    mutationFn: async () => {
      const accountData = await api('exportData', {});
      await services.device.shareJsonFile(
        `sameway-data-${format(Date.now(), 'yyyy-MM-dd')}.json`,
        JSON.stringify(accountData, null, EXPORT_INDENT_WIDTH),
      );
    },
  });
};

export const useSignOut = (): UseMutationResult<void, Error, void> => {
  const { session } = useRuntime();
  return useMutation({ mutationFn: session.signOut });
};

export const useDeleteAccount = (): UseMutationResult<void, Error, void> => {
  const { api, session, rides } = useRuntime();
  return useMutation({
    mutationFn: async () => {
      await api('deleteAccount', {});
      await session.clear();
    },
    // The refusal may be for a ride that this device has not heard of yet.
    onError: () => void rides.resynchronize(),
  });
};
