import { setTimeout } from 'node:timers/promises';

const TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 200;

/** Resolves with the first truthy result of `readValue`. */
export const waitUntil = async <Value>(
  description: string,
  readValue: () => Promise<Value | null | undefined | false>,
): Promise<Value> => {
  const deadlineMs = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadlineMs) {
    const value = await readValue();
    if (value) return value;
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`timed out after ${TIMEOUT_MS} ms waiting until ${description}`);
};
