import { ApiError, SIGN_IN_CODE_LENGTH } from '@sameway/contracts';
import type { SignInCodeRecord } from '../../ports/AuthRepositories';
import type { Repositories } from '../../ports/Database';
import type { AccountDependencies } from '../accounts/accountDependencies';
import { createDigitCode } from './createDigitCode';
import { isEqualInConstantTime } from './credentials';

const CODE_LIFETIME_MIN = 10;
const MAX_FAILURE_COUNT = 5;
const LOCKOUT_MS = 15 * 60_000;

export type CodeAttempt = { phone: string; code: string };

const assertNotLocked = (record: SignInCodeRecord | null, now: Date): void => {
  const remainingMs = (record?.lockedUntil?.getTime() ?? 0) - now.getTime();
  if (remainingMs <= 0) return;
  throw new ApiError('sign_in_locked', `The number is locked after ${MAX_FAILURE_COUNT} wrong codes`, {
    retryAfterSeconds: Math.ceil(remainingMs / 1_000),
  });
};

export const sendCode = async (
  { database, time, sms, credentials, logger }: AccountDependencies,
  phone: string,
): Promise<void> => {
  assertNotLocked(await database.signInCodes.findByPhone(phone), time.getNow());

  // Sent before it is stored, so that a failed resend leaves the previous code valid.
  const code = createDigitCode(SIGN_IN_CODE_LENGTH);
  try {
    await sms.send(
      phone,
      `${code} is your Sameway code. It expires in ${CODE_LIFETIME_MIN} minutes. Never share it.`,
    );
  } catch (error) {
    logger.error({ err: error }, 'sign-in code not sent');
    throw new ApiError('code_not_sent', 'The SMS gateway did not accept the message');
  }

  await database.runTransaction(async ({ signInCodes }) => {
    const now = time.getNow();
    const record = await signInCodes.lockByPhone(phone, now);
    const expiresAt = new Date(now.getTime() + CODE_LIFETIME_MIN * 60_000);
    await signInCodes.update({ ...record, codeHash: credentials.hashCode(phone, code), expiresAt });
  });
};

const matchesCode = ({ codeHash, expiresAt }: SignInCodeRecord, attemptHash: string, now: Date): boolean =>
  codeHash !== null && expiresAt !== null && now < expiresAt && isEqualInConstantTime(codeHash, attemptHash);

const recordFailure = async (
  { signInCodes }: Repositories,
  record: SignInCodeRecord,
  now: Date,
): Promise<ApiError> => {
  const remainingAttemptCount = MAX_FAILURE_COUNT - record.failureCount - 1;
  const message = 'The code is wrong, used or expired';
  if (remainingAttemptCount > 0) {
    await signInCodes.update({ ...record, failureCount: record.failureCount + 1 });
    return new ApiError('wrong_code', message, { remainingAttemptCount });
  }
  const lockedUntil = new Date(now.getTime() + LOCKOUT_MS);
  await signInCodes.update({ ...record, codeHash: null, expiresAt: null, failureCount: 0, lockedUntil });
  return new ApiError('wrong_code', message, {
    remainingAttemptCount,
    retryAfterSeconds: LOCKOUT_MS / 1_000,
  });
};

/**
 * Runs `operation` in the transaction that consumes the code, so the code stays valid if it rejects.
 * The row lock serialises parallel attempts.
 */
export const redeemCode = async <Result>(
  { database, time, credentials }: AccountDependencies,
  { phone, code }: CodeAttempt,
  operation: (repositories: Repositories) => Promise<Result>,
): Promise<Result> => {
  const outcome = await database.runTransaction(async (repositories) => {
    const now = time.getNow();
    const record = await repositories.signInCodes.lockByPhone(phone, now);
    assertNotLocked(record, now);
    // The refusal is returned, because throwing it would roll the failure count back.
    if (!matchesCode(record, credentials.hashCode(phone, code), now))
      return recordFailure(repositories, record, now);
    await repositories.signInCodes.remove(phone);
    return operation(repositories);
  });
  if (outcome instanceof ApiError) throw outcome;
  return outcome;
};
