import type { RequestHandler } from 'express';
import type { ShareMap } from '../adapters/http/sharePage/shareMap';
import type { RateLimits } from '../adapters/rateLimit/rateLimits';
import type { Database } from '../ports/Database';
import type { Logger } from '../ports/Logger';
import type { PushSender } from '../ports/PushSender';
import type { RoutingService } from '../ports/RoutingService';
import type { TimeProvider } from '../ports/TimeProvider';
import type { Config } from './config';

/** Production passes `config` and `logger`. Each other member replaces or extends a production part. */
export type ServerOptions = {
  /** Without `publicUrl`, links use the loopback address and the listening port. */
  config: Omit<Config, 'publicUrl'> & { publicUrl?: string };
  logger?: Logger;
  time?: TimeProvider;
  /** Replaces PostgreSQL, so events and rate limits stay within this process. */
  database?: Database;
  routing?: RoutingService;
  wrapPushSender?: (push: PushSender) => PushSender;
  rateLimits?: RateLimits;
  /** Replaces Mapbox on the share page. */
  shareMap?: ShareMap;
  /** Express middleware or routers for the requests that match no API route. */
  middleware?: RequestHandler[];
  /** When false, the caller runs them through `runBackgroundTasks` and `refreshCities`. */
  runsBackgroundTasks?: boolean;
};
