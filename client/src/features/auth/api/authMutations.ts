import type { Role } from '@sameway/contracts';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useApi } from '../../../runtime/runtimeContext';
import { useSession } from '../../session/sessionHooks';

export type CodeVerification = { phone: string; code: string };

export const useRequestCode = (): UseMutationResult<void, Error, string> => {
  const api = useApi();
  return useMutation({
    mutationFn: async (phone) => {
      await api('requestCode', { body: { phone } });
    },
  });
};

export const useSignIn = (): UseMutationResult<void, Error, CodeVerification> => {
  const api = useApi();
  const session = useSession();
  return useMutation({ mutationFn: async (body) => session.signIn(await api('verifyCode', { body })) });
};

export const useChangePhone = (): UseMutationResult<void, Error, CodeVerification> => {
  const api = useApi();
  const session = useSession();
  return useMutation({
    mutationFn: async (body) => {
      session.setUser(await api('changePhone', { body }));
    },
  });
};

export const useCompleteOnboarding = (): UseMutationResult<
  void,
  Error,
  { displayName: string; role: Role }
> => {
  const api = useApi();
  const session = useSession();
  return useMutation({
    mutationFn: async (body) => {
      session.setUser(await api('updateProfile', { body }));
    },
  });
};
