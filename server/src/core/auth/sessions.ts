import { randomUUID } from 'node:crypto';
import { ApiError, type TokenPair, type User } from '@sameway/contracts';
import type { SessionRecord } from '../../ports/AuthRepositories';
import type { AccountDependencies } from '../accounts/accountDependencies';
import { createAccount } from '../accounts/createAccount';
import { toUser } from '../accounts/toUser';
import { redeemCode, type CodeAttempt } from './signInCodes';

const DAY_MS = 24 * 3_600_000;
export const ACCESS_TOKEN_LIFETIME_MS = 15 * 60_000;
export const SESSION_IDLE_TIMEOUT_MS = 90 * DAY_MS;
const CODE_RECORD_RETENTION_MS = DAY_MS;

const createTokens = async (
  { credentials, time }: AccountDependencies,
  session: SessionRecord,
): Promise<TokenPair> => ({
  accessToken: await credentials.createAccessToken({
    userId: session.userId,
    sessionId: session.id,
    expiresAtMs: time.getNow().getTime() + ACCESS_TOKEN_LIFETIME_MS,
  }),
  refreshToken: credentials.createRefreshToken({ sessionId: session.id, generation: session.generation }),
});

const getSessionExpiry = (now: Date): Date => new Date(now.getTime() + SESSION_IDLE_TIMEOUT_MS);

/** The previous generation is accepted too: its holder may have lost the response that replaced it. */
const findSessionByToken = async (
  { credentials, database, time }: AccountDependencies,
  refreshToken: string,
): Promise<{ session: SessionRecord; tokenGeneration: number } | null> => {
  const claims = credentials.readRefreshToken(refreshToken);
  if (claims === null) return null;
  const session = await database.sessions.findById(claims.sessionId);
  if (session === null || session.expiresAt <= time.getNow() || claims.generation < session.generation - 1)
    return null;
  return { session, tokenGeneration: claims.generation };
};

export const startSession = async (
  dependencies: AccountDependencies,
  attempt: CodeAttempt,
): Promise<TokenPair & { user: User }> => {
  const { session, user } = await redeemCode(dependencies, attempt, async (repositories) => {
    const now = dependencies.time.getNow();
    const existingUser = await repositories.users.findByPhone(attempt.phone);
    // The number may be released, by a deletion or a phone change, before the lock is granted.
    const lockedUser = existingUser && (await repositories.users.lockById(existingUser.id));
    const user =
      lockedUser?.phone === attempt.phone
        ? lockedUser
        : await createAccount(repositories, attempt.phone, now);
    const session = {
      id: randomUUID(),
      userId: user.id,
      generation: 0,
      createdAt: now,
      expiresAt: getSessionExpiry(now),
    };
    await repositories.sessions.insert(session);
    return { session, user };
  });
  return { ...(await createTokens(dependencies, session)), user: toUser(dependencies.publicUrl, user) };
};

/** A repeated call with one token returns the same successor, so retries may arrive in any order. */
export const refreshSession = async (
  dependencies: AccountDependencies,
  refreshToken: string,
): Promise<TokenPair> => {
  const match = await findSessionByToken(dependencies, refreshToken);
  if (match === null)
    throw new ApiError('invalid_refresh_token', 'refreshToken is unknown, expired or replaced');
  const generation = match.tokenGeneration + 1;
  await dependencies.database.sessions.advanceGeneration(
    match.session.id,
    generation,
    getSessionExpiry(dependencies.time.getNow()),
  );
  return createTokens(dependencies, { ...match.session, generation });
};

/** Succeeds for a session that has already ended. */
export const endSession = async (dependencies: AccountDependencies, refreshToken: string): Promise<void> => {
  const match = await findSessionByToken(dependencies, refreshToken);
  if (match === null) return;
  const { id, userId } = match.session;
  await dependencies.takeDriverOffline(userId);
  await dependencies.database.sessions.remove(id);
  dependencies.events.disconnectUser(userId, id);
};

export const removeExpiredCredentials = async ({ database, time }: AccountDependencies): Promise<void> => {
  const now = time.getNow();
  await database.sessions.removeExpired(now);
  await database.signInCodes.removeUpdatedBefore(new Date(now.getTime() - CODE_RECORD_RETENTION_MS));
};
