import assert from 'node:assert/strict';
import { ApiError, type ErrorCode } from '@sameway/contracts';

/** Asserts that `call` rejects with the ApiError of `expectedCode`, and returns that error. */
export const assertRefusal = async (call: Promise<unknown>, expectedCode: ErrorCode): Promise<ApiError> => {
  const error = await call.then(
    () => assert.fail(`expected the refusal ${expectedCode}, but the call succeeded`),
    (rejection: unknown) => rejection,
  );
  if (!(error instanceof ApiError)) throw error;
  assert.equal(
    error.code,
    expectedCode,
    `expected the refusal ${expectedCode}, received ${error.code}: ${error.message}`,
  );
  return error;
};
