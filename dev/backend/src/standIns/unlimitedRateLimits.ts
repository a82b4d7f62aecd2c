import { DEFAULT_RATE_LIMITS, type RateLimits } from '@sameway/server/adapters/rateLimit/rateLimits';

/** Keeps every limiter, and its cost, on the request path, with limits that no caller reaches. */
export const UNLIMITED_RATE_LIMITS = Object.fromEntries(
  Object.entries(DEFAULT_RATE_LIMITS).map(([name, { duration }]) => [name, { points: 1e9, duration }]),
) as RateLimits;
