import type { User } from '@sameway/contracts';
import { useStore } from 'zustand';
import { useRuntime } from '../../runtime/runtimeContext';
import type { Session } from './createSession';

export const useSession = (): Session => useRuntime().session;

const useOptionalUser = (): User | null => useStore(useSession().store, (state) => state.user);

/** For screens behind the sign-in guard. */
export const useCurrentUser = (): User => {
  const user = useOptionalUser();
  if (!user) throw new Error('useCurrentUser requires a signed-in session');
  return user;
};
