import { MAX_PHOTO_BYTES, ROUTES, type RouteDefinition, type RouteName } from '@sameway/contracts';
import express, { type Request, type RequestHandler, type Response, type Router } from 'express';
import type { Authenticator } from '../../core/auth/authenticator';
import type { Logger } from '../../ports/Logger';
import type { Metrics } from '../metrics/createMetrics';
import { parseInput } from '../protocol/parseInput';
import { getAddressKey, type RateLimiter } from '../rateLimit/createRateLimiter';
import type { RateLimitName } from '../rateLimit/rateLimits';
import type { RouteHandlers } from './routeHandlers';
import { sendError } from './sendError';

const MAX_JSON_BODY_BYTES = 256 * 1024;

/** Limits that apply to a route in addition to the general one. */
const RATE_LIMIT_BY_ROUTE: Partial<Record<RouteName, RateLimitName>> = {
  requestCode: 'codeRequestsPerAddress',
  verifyCode: 'codeChecksPerAddress',
  changePhone: 'codeChecksPerAddress',
  createQuote: 'quotesPerUser',
  requestRide: 'quotesPerUser',
  uploadPositions: 'positionUploadsPerUser',
  arriveAtPickup: 'positionUploadsPerUser',
  startRide: 'positionUploadsPerUser',
  completeRide: 'positionUploadsPerUser',
  uploadUserPhoto: 'photoUploadsPerUser',
  uploadVehiclePhoto: 'photoUploadsPerUser',
  exportData: 'exportsPerUser',
};

// The content type is ignored: a mislabelled body would otherwise be read as an absent one.
const jsonParser = express.json({ limit: MAX_JSON_BODY_BYTES, type: () => true });
const imageParser = express.raw({ limit: MAX_PHOTO_BYTES, type: () => true });

export type ApiRouterDependencies = {
  handlers: RouteHandlers;
  authenticator: Authenticator;
  rateLimiter: RateLimiter;
  metrics: Metrics;
  logger: Logger;
};

const runParser = (parser: RequestHandler, request: Request, response: Response): Promise<unknown> =>
  new Promise((resolve, reject) =>
    parser(request, response, (error?: unknown) =>
      error instanceof Error ? reject(error) : resolve(request.body),
    ),
  );

const readBody = async (route: RouteDefinition, request: Request, response: Response): Promise<unknown> => {
  if (route.hasImageBody) return (await runParser(imageParser, request, response)) ?? new Uint8Array();
  return route.body && parseInput(route.body, (await runParser(jsonParser, request, response)) ?? {}, 'body');
};

const getBearerToken = (request: Request): string | undefined =>
  /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];

const createRouteHandler = (
  name: RouteName,
  { handlers, authenticator, rateLimiter, metrics, logger }: ApiRouterDependencies,
): RequestHandler => {
  const route: RouteDefinition = ROUTES[name];
  const handleRequest = handlers[name] as (request: object) => unknown;
  const rateLimitNames = [
    route.isPublic ? 'publicRequestsPerAddress' : 'requestsPerUser',
    RATE_LIMIT_BY_ROUTE[name],
  ] as const;

  // The caller is authenticated and counted before the body is read.
  const runRoute = async (request: Request, response: Response): Promise<unknown> => {
    const caller = route.isPublic ? null : await authenticator.authenticate(getBearerToken(request));
    for (const limitName of rateLimitNames) {
      if (limitName) await rateLimiter.consume(limitName, caller?.userId ?? getAddressKey(request.ip ?? ''));
    }
    return handleRequest({
      userId: caller?.userId,
      params: route.params && parseInput(route.params, request.params, 'params'),
      query: route.query && parseInput(route.query, request.query, 'query'),
      body: await readBody(route, request, response),
    });
  };

  return async (request, response) => {
    const startedAtMs = performance.now();
    response.setHeader('Cache-Control', 'no-store');
    try {
      const result = await runRoute(request, response);
      if (route.response) response.json(result);
      else response.status(204).end();
    } catch (error) {
      sendError(response, error, name, logger);
    }
    metrics.recordRequest(name, response.statusCode, startedAtMs);
  };
};

export const createApiRouter = (dependencies: ApiRouterDependencies): Router => {
  const router = express.Router();
  for (const name of Object.keys(ROUTES) as RouteName[]) {
    router[ROUTES[name].method](ROUTES[name].path, createRouteHandler(name, dependencies));
  }
  return router;
};
