const INITIAL_DELAY_MS = 1_000;
const MAX_DELAY_MS = 30_000;

/** Exponential backoff. `jitter`, from 0 to 1, spreads the clients that lost a server at the same time. */
export const getReconnectDelayMs = (failureCount: number, jitter: number): number =>
  Math.min(MAX_DELAY_MS, INITIAL_DELAY_MS * 2 ** failureCount) * (0.5 + jitter / 2);
