import { ApiError, ROUTES, type CallRoute, type RouteDefinition, type TokenPair } from '@sameway/contracts';
import type { RealtimeCredentials } from '../../ports/RealtimeClient';
import type { TokenStorage } from '../../ports/Storage';
import type { SendRequest } from '../../ports/Transport';
import { hasErrorCode } from '../connectivity/errorMessages';

type Dependencies = {
  sendRequest: SendRequest;
  tokenStorage: TokenStorage;
  onRefreshRejected: () => Promise<void>;
};

/** One sign-in. Its identity tells whether a response still belongs to the current user. */
type Grant = { tokens: TokenPair; pendingRefresh?: Promise<void> };

export type Authenticator = RealtimeCredentials & {
  api: CallRoute;
  getRefreshToken: () => string | undefined;
  setTokens: (tokens: TokenPair | null) => void;
};

export const createAuthenticator = ({
  sendRequest,
  tokenStorage,
  onRefreshRejected,
}: Dependencies): Authenticator => {
  let currentGrant: Grant | undefined;

  const requireCurrentGrant = (grant: Grant | undefined): Grant => {
    if (grant && grant === currentGrant) return grant;
    throw new ApiError('unauthenticated', 'The request does not belong to the current session');
  };

  const refreshTokens = async (grant: Grant): Promise<void> => {
    try {
      const tokens = await sendRequest('refreshTokens', {
        body: { refreshToken: grant.tokens.refreshToken },
      });
      requireCurrentGrant(grant).tokens = tokens;
      await tokenStorage.save(tokens);
    } catch (error) {
      if (hasErrorCode(error, 'invalid_refresh_token') && grant === currentGrant) await onRefreshRejected();
      throw error;
    } finally {
      grant.pendingRefresh = undefined;
    }
  };

  const renewAccessToken = async (rejectedAccessToken: string | undefined): Promise<void> => {
    const grant = requireCurrentGrant(currentGrant);
    if (grant.tokens.accessToken !== rejectedAccessToken) return;
    grant.pendingRefresh ??= refreshTokens(grant);
    await grant.pendingRefresh;
  };

  const api: CallRoute = async (name, request) => {
    const route: RouteDefinition = ROUTES[name];
    if (route.isPublic) return sendRequest(name, request);

    const grant = requireCurrentGrant(currentGrant);
    const { accessToken } = grant.tokens;
    const response = await sendRequest(name, request, accessToken).catch(async (error: unknown) => {
      if (!hasErrorCode(error, 'unauthenticated')) throw error;
      await renewAccessToken(accessToken);
      return sendRequest(name, request, requireCurrentGrant(grant).tokens.accessToken);
    });
    // A response that arrives after sign-out must not reach the next user's caches.
    requireCurrentGrant(grant);
    return response;
  };

  return {
    api,
    renewAccessToken,
    getAccessToken: () => currentGrant?.tokens.accessToken,
    getRefreshToken: () => currentGrant?.tokens.refreshToken,
    setTokens: (tokens) => {
      currentGrant = tokens ? { tokens } : undefined;
    },
  };
};
