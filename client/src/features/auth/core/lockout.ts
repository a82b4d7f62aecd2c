import { hasErrorCode } from '../../connectivity/errorMessages';

/** The length of the lockout that `error` reports, or null. The wrong code that causes a lockout reports it too. */
export const getLockoutSeconds = (error: unknown): number | null =>
  hasErrorCode(error, 'sign_in_locked') || hasErrorCode(error, 'wrong_code')
    ? (error.details.retryAfterSeconds ?? null)
    : null;
