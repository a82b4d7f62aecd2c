import type { Role } from '@sameway/contracts';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { PickedPhoto } from '../../../ports/DeviceService';
import { useRuntime } from '../../../runtime/runtimeContext';

export const useSaveDisplayName = (): UseMutationResult<void, Error, string> => {
  const { api, session } = useRuntime();
  return useMutation({
    mutationFn: async (displayName: string) => {
      session.setUser(await api('updateProfile', { body: { displayName } }));
    },
  });
};

export const useSwitchRole = (): UseMutationResult<void, Error, Role> => {
  const { api, session, rides } = useRuntime();
  return useMutation({
    mutationFn: async (role: Role) => {
      session.setUser(await api('updateProfile', { body: { role } }));
      rides.applyAvailability({ online: false });
    },
    // A request that timed out may still have changed the role and set the driver offline.
    onError: () => {
      void session.refreshUser();
      void rides.resynchronize();
    },
  });
};

export const useUploadUserPhoto = (): UseMutationResult<void, Error, PickedPhoto> => {
  const { api, session } = useRuntime();
  return useMutation({
    mutationFn: async ({ bytes }: PickedPhoto) => {
      session.setUser(await api('uploadUserPhoto', { body: bytes }));
    },
  });
};

export const useRemoveUserPhoto = (): UseMutationResult<void, Error, void> => {
  const { api, session } = useRuntime();
  return useMutation({
    mutationFn: async () => {
      session.setUser(await api('deleteUserPhoto', {}));
    },
  });
};
