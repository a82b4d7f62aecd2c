import { ApiError } from '@sameway/contracts';
import type { z } from 'zod';

/** `inputName`, such as `body`, starts the path that the refusal names. */
export const parseInput = <Output>(schema: z.ZodType<Output>, input: unknown, inputName: string): Output => {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const path = [inputName, ...(issue?.path ?? [])].join('.');
  throw new ApiError(
    path === 'body.phone' ? 'invalid_phone' : 'invalid_request',
    `${path}: ${issue?.message}`,
  );
};
