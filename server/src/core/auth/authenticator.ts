import { ApiError } from '@sameway/contracts';
import { LRUCache } from 'lru-cache';
import type { SessionRepository } from '../../ports/AuthRepositories';
import type { TimeProvider } from '../../ports/TimeProvider';
import type { AccessClaims, Credentials } from './credentials';

const MAX_CACHED_TOKEN_COUNT = 100_000;
// Bounds how long a process that missed a revocation, during a database outage, still accepts the token.
const TOKEN_CACHE_TTL_MS = 120_000;

export type Authenticator = {
  /** Rejects with `unauthenticated` unless `token` is an unexpired access token of an existing session. */
  authenticate: (token: unknown) => Promise<AccessClaims>;
  /** Rejects the tokens of a removed session, or of a deleted user, including those already cached. */
  revoke: (sessionOrUserId: string) => void;
};

type AuthenticatorDependencies = {
  credentials: Credentials;
  sessions: Pick<SessionRepository, 'findById'>;
  time: TimeProvider;
};

export const createAuthenticator = ({
  credentials,
  sessions,
  time,
}: AuthenticatorDependencies): Authenticator => {
  const verifiedTokens = new LRUCache<string, AccessClaims>({
    max: MAX_CACHED_TOKEN_COUNT,
    ttl: TOKEN_CACHE_TTL_MS,
  });
  // An entry outlives any token cached by a lookup that was in flight during the revocation.
  const revokedIds = new LRUCache<string, true>({ max: MAX_CACHED_TOKEN_COUNT, ttl: 2 * TOKEN_CACHE_TTL_MS });

  const verifyToken = async (token: string): Promise<AccessClaims | null> => {
    const claims = await credentials.readAccessToken(token, time.getNow());
    if (claims === null || (await sessions.findById(claims.sessionId)) === null) return null;
    verifiedTokens.set(token, claims);
    return claims;
  };

  const isCurrent = ({ userId, sessionId, expiresAtMs }: AccessClaims): boolean =>
    time.getNow().getTime() < expiresAtMs && !revokedIds.has(sessionId) && !revokedIds.has(userId);

  return {
    authenticate: async (token) => {
      const claims =
        typeof token === 'string' ? (verifiedTokens.get(token) ?? (await verifyToken(token))) : null;
      if (claims === null || !isCurrent(claims)) {
        throw new ApiError('unauthenticated', 'The access token is missing, expired or revoked');
      }
      return claims;
    },
    revoke: (sessionOrUserId) => void revokedIds.set(sessionOrUserId, true),
  };
};
