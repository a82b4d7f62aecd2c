import { hasErrorCode } from './errorMessages';

/** The rejection handler of a removal: a retry after a lost response finds the item already removed. */
export const ignoreNotFound = (error: unknown): void => {
  if (!hasErrorCode(error, 'not_found')) throw error;
};
