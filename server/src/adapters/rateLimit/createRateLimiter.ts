import { createHmac } from 'node:crypto';
import { ApiError } from '@sameway/contracts';
import type { Pool } from 'pg';
import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { RateLimitName, RateLimits } from './rateLimits';

// These protect a phone's owner and the operator's SMS bill, so they hold across processes and restarts.
const SHARED_LIMIT_NAMES: RateLimitName[] = [
  'codeRequestsPerPhone',
  'codeRequestsPerAddress',
  'codeChecksPerAddress',
];

export type RateLimiter = {
  /** Counts one call by `key`, and rejects with `rate_limited` past the limit. */
  consume: (name: RateLimitName, key: string) => Promise<void>;
  /** Reverses one `consume`. */
  refund: (name: RateLimitName, key: string) => Promise<void>;
};

/** Without `pool`, every limit is counted in this process. */
export const createRateLimiter = (limits: RateLimits, pool: Pool | null, secret: string): RateLimiter => {
  const isShared = (name: RateLimitName): boolean => pool !== null && SHARED_LIMIT_NAMES.includes(name);
  const limiters = new Map<RateLimitName, RateLimiterMemory | RateLimiterPostgres>();

  const getLimiter = (name: RateLimitName): RateLimiterMemory | RateLimiterPostgres => {
    const limiter =
      limiters.get(name) ??
      (isShared(name)
        ? new RateLimiterPostgres({
            ...limits[name],
            keyPrefix: name,
            storeClient: pool,
            storeType: 'pool',
            tableName: 'rate_limits',
            tableCreated: true,
          })
        : new RateLimiterMemory({ ...limits[name], keyPrefix: '' }));
    limiters.set(name, limiter);
    return limiter;
  };

  const getStoredKey = (name: RateLimitName, key: string): string =>
    isShared(name) ? createHmac('sha256', secret).update(`rate-limit:${key}`).digest('base64url') : key;

  return {
    consume: async (name, key) => {
      try {
        await getLimiter(name).consume(getStoredKey(name, key));
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection;
        const { points, duration } = limits[name];
        throw new ApiError('rate_limited', `${name} is limited to ${points} in ${duration} s`, {
          retryAfterSeconds: Math.max(1, Math.ceil(rejection.msBeforeNext / 1_000)),
        });
      }
    },
    refund: async (name, key) => {
      await getLimiter(name).reward(getStoredKey(name, key));
    },
  };
};
