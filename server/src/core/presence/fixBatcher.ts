import { setTimeout as delay } from 'node:timers/promises';
import { ApiError } from '@sameway/contracts';
import type { FixRecord } from '../../ports/PresenceRepositories';

const BATCH_INTERVAL_MS = 100;
const MAX_BATCH_SIZE = 20_000;

export type FixBatcher = {
  /** Settles when the fix's batch has been stored, so an acknowledged fix is never lost. */
  add: (fix: FixRecord) => Promise<void>;
  /** Resolves when every fix added so far has been stored or has failed. */
  drain: () => Promise<void>;
};

/** Stores at most one batch per interval. After an idle interval, a fix is stored at once. */
export const createFixBatcher = (storeBatch: (fixes: FixRecord[]) => Promise<void>): FixBatcher => {
  let openBatch: { fixes: FixRecord[]; result: Promise<void> } | null = null;
  let nextSlot: Promise<unknown> = Promise.resolve();

  const openNextBatch = (): NonNullable<typeof openBatch> => {
    const fixes: FixRecord[] = [];
    const slot = nextSlot;
    const result = slot.then(() => {
      openBatch = null;
      return storeBatch(fixes);
    });
    nextSlot = Promise.allSettled([result, slot.then(() => delay(BATCH_INTERVAL_MS))]).then(() => undefined);
    return { fixes, result };
  };

  return {
    add: (fix) => {
      openBatch ??= openNextBatch();
      if (openBatch.fixes.length >= MAX_BATCH_SIZE) {
        throw new ApiError(
          'service_unavailable',
          `${MAX_BATCH_SIZE} fixes are already waiting for the database`,
        );
      }
      openBatch.fixes.push(fix);
      return openBatch.result;
    },
    drain: async () => {
      await nextSlot;
    },
  };
};
