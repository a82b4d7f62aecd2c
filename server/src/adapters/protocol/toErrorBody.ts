import { ApiError, type ErrorBody } from '@sameway/contracts';
import type { Logger } from '../../ports/Logger';
import { isDatabaseUnavailable } from '../postgres/isDatabaseUnavailable';

/** Logs an unexpected error under `operation`, a route or event name, and keeps its message from the caller. */
export const toErrorBody = (error: unknown, operation: string, logger: Logger): ErrorBody => {
  if (error instanceof ApiError) return { code: error.code, message: error.message, ...error.details };
  if (isDatabaseUnavailable(error)) {
    logger.warn({ operation, err: error }, 'database unavailable');
    return { code: 'service_unavailable', message: 'The database is unavailable', retryAfterSeconds: 1 };
  }
  logger.error({ operation, err: error }, 'operation failed');
  return { code: 'internal_error', message: 'The server failed to complete the operation' };
};
