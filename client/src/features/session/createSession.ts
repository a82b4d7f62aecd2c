import { userSchema, type CallRoute, type TokenPair, type User } from '@sameway/contracts';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { RealtimeCredentials } from '../../ports/RealtimeClient';
import type { KeyValueStorage, TokenStorage } from '../../ports/Storage';
import type { SendRequest } from '../../ports/Transport';
import { readJson, writeJson } from '../../storage/jsonStorage';
import { hasErrorCode } from '../connectivity/errorMessages';
import { createAuthenticator } from './createAuthenticator';

const USER_STORAGE_KEY = 'session.user';

type SessionState = { status: 'restoring' | 'signedOut' | 'signedIn'; user: User | null };
type SignOutHandler = (userId: string) => void | Promise<void>;

export type Session = {
  store: StoreApi<SessionState>;
  /** Resolves once `status` has left `restoring`. */
  whenRestored: Promise<void>;
  signIn: (verification: TokenPair & { user: User }) => Promise<void>;
  /** Rejects for a driver whom the server did not set offline. */
  signOut: () => Promise<void>;
  /** Ends the session on this device only. */
  clear: () => Promise<void>;
  setUser: (user: User) => void;
  /** Never rejects: the cached user remains when the request fails. */
  refreshUser: () => Promise<void>;
  /** Registers the clean-up of per-user data. Returns the unsubscribe function. */
  onSignOut: (handler: SignOutHandler) => () => void;
};

type Dependencies = { sendRequest: SendRequest; tokenStorage: TokenStorage; storage: KeyValueStorage };

export const createSession = ({
  sendRequest,
  tokenStorage,
  storage,
}: Dependencies): { session: Session; api: CallRoute; credentials: RealtimeCredentials } => {
  const store = createStore<SessionState>(() => ({ status: 'restoring', user: null }));
  const signOutHandlers = new Set<SignOutHandler>();

  const clear = async (): Promise<void> => {
    const { user } = store.getState();
    authenticator.setTokens(null);
    store.setState({ status: 'signedOut', user: null });
    await Promise.allSettled([
      tokenStorage.clear(),
      storage.removeItem(USER_STORAGE_KEY),
      ...(user ? [...signOutHandlers].map(async (handler) => handler(user.id)) : []),
    ]);
  };

  const authenticator = createAuthenticator({ sendRequest, tokenStorage, onRefreshRejected: clear });
  const { api } = authenticator;

  const storeUser = (user: User): void => {
    store.setState({ status: 'signedIn', user });
    writeJson(storage, USER_STORAGE_KEY, user);
  };

  const restoreUser = async (): Promise<User | null> => {
    const tokens = await tokenStorage.load();
    if (!tokens) return null;
    authenticator.setTokens(tokens);
    return (await readJson(storage, USER_STORAGE_KEY, userSchema)) ?? api('getUser', {});
  };

  const restoreSession = async (): Promise<void> => {
    // A failure leaves the stored tokens in place for the next launch.
    const user = await restoreUser().catch(() => null);
    if (store.getState().status !== 'restoring') return;
    if (user) storeUser(user);
    else store.setState({ status: 'signedOut' });
  };

  const whenRestored = restoreSession();

  const session: Session = {
    store,
    whenRestored,
    clear,
    signIn: async ({ user, ...tokens }) => {
      await whenRestored;
      await clear();
      await tokenStorage.save(tokens);
      authenticator.setTokens(tokens);
      storeUser(user);
    },
    signOut: async () => {
      const refreshToken = authenticator.getRefreshToken();
      if (refreshToken === undefined) return;
      await api('signOut', { body: { refreshToken } }).catch((error: unknown) => {
        const isDriver = store.getState().user?.role === 'driver';
        if (isDriver && !hasErrorCode(error, 'invalid_refresh_token')) throw error;
      });
      await clear();
    },
    setUser: (user) => {
      if (user.id === store.getState().user?.id) storeUser(user);
    },
    refreshUser: async () => {
      const userBeforeRequest = store.getState().user;
      const user = await api('getUser', {}).catch(() => null);
      // An edit that was saved during the request is newer than the response.
      if (user && store.getState().user === userBeforeRequest) session.setUser(user);
    },
    onSignOut: (handler) => {
      signOutHandlers.add(handler);
      return () => void signOutHandlers.delete(handler);
    },
  };

  return { session, api, credentials: authenticator };
};
