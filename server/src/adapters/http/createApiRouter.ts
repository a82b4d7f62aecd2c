import type { IncomingMessage, ServerResponse } from 'node:http';
import { parse as parseQueryString } from 'node:querystring';
import {
  MAX_PHOTO_BYTES,
  ROUTES,
  type RouteDefinition,
  type RouteName,
  type RouteResponse,
} from '@sameway/contracts';
import express from 'express';
import type { Authenticator } from '../../core/auth/authenticator';
import type { Logger } from '../../ports/Logger';
import type { Metrics } from '../metrics/createMetrics';
import { parseInput } from '../protocol/parseInput';
import type { ReadAddressKey } from '../rateLimit/createAddressKeyReader';
import type { RateLimiter } from '../rateLimit/createRateLimiter';
import type { RateLimitName } from '../rateLimit/rateLimits';
import type { RouteHandlers } from './routeHandlers';
import { sendError, sendJson, sendNoContent } from './sendResponse';
import { serializeNearbyDrivers } from './serializeNearbyDrivers';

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

const SERIALIZER_BY_ROUTE: { [Name in RouteName]?: (result: RouteResponse<Name>) => string } = {
  listNearbyDrivers: serializeNearbyDrivers,
};

// The content type is ignored: a mislabelled body would otherwise be read as an absent one.
const jsonParser = express.json({ limit: MAX_JSON_BODY_BYTES, type: () => true });
const imageParser = express.raw({ limit: MAX_PHOTO_BYTES, type: () => true });

/** A plain Node request, to which the router adds `params` and a body parser adds `body`. */
type RoutedRequest = IncomingMessage & { params: object; body?: unknown };
type NodeMiddleware = (
  request: IncomingMessage,
  response: ServerResponse,
  next: (error?: unknown) => void,
) => void;

export type ApiRouterDependencies = {
  handlers: RouteHandlers;
  authenticator: Authenticator;
  rateLimiter: RateLimiter;
  readAddressKey: ReadAddressKey;
  metrics: Metrics;
  logger: Logger;
};

const runParser = (
  parser: NodeMiddleware,
  request: RoutedRequest,
  response: ServerResponse,
): Promise<unknown> =>
  new Promise((resolve, reject) =>
    parser(request, response, (error) => (error instanceof Error ? reject(error) : resolve(request.body))),
  );

const readBody = async (
  route: RouteDefinition,
  request: RoutedRequest,
  response: ServerResponse,
): Promise<unknown> => {
  if (route.hasImageBody) return (await runParser(imageParser, request, response)) ?? new Uint8Array();
  return route.body && parseInput(route.body, (await runParser(jsonParser, request, response)) ?? {}, 'body');
};

const readQuery = ({ url = '' }: RoutedRequest): object => parseQueryString(url.replace(/^[^?]*\??/, ''));

const getBearerToken = (request: RoutedRequest): string | undefined =>
  /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];

const createRouteHandler = (
  name: RouteName,
  { handlers, authenticator, rateLimiter, readAddressKey, metrics, logger }: ApiRouterDependencies,
): ((request: RoutedRequest, response: ServerResponse) => Promise<void>) => {
  const route: RouteDefinition = ROUTES[name];
  const handleRequest = handlers[name] as (request: object) => unknown;
  const serializeResult = (SERIALIZER_BY_ROUTE[name] ?? JSON.stringify) as (result: unknown) => string;
  const rateLimitNames = [
    route.isPublic ? 'publicRequestsPerAddress' : 'requestsPerUser',
    RATE_LIMIT_BY_ROUTE[name],
  ] as const;

  // The caller is authenticated and counted before the body is read.
  const runRoute = async (request: RoutedRequest, response: ServerResponse): Promise<unknown> => {
    const caller = route.isPublic ? null : await authenticator.authenticate(getBearerToken(request));
    for (const limitName of rateLimitNames) {
      if (limitName) await rateLimiter.consume(limitName, caller?.userId ?? readAddressKey(request));
    }
    return handleRequest({
      userId: caller?.userId,
      params: route.params && parseInput(route.params, request.params, 'params'),
      query: route.query && parseInput(route.query, readQuery(request), 'query'),
      body: await readBody(route, request, response),
    });
  };

  return async (request, response) => {
    const startedAtMs = performance.now();
    try {
      const result = await runRoute(request, response);
      if (route.response) sendJson(response, 200, serializeResult(result));
      else sendNoContent(response);
    } catch (error) {
      sendError(response, error, name, logger);
    }
    metrics.recordRequest(name, response.statusCode, startedAtMs);
  };
};

/** The router works without an Express application: its handlers use only Node's request and response. */
export const createApiRouter = (dependencies: ApiRouterDependencies): NodeMiddleware => {
  const router = express.Router();
  for (const name of Object.keys(ROUTES) as RouteName[]) {
    router[ROUTES[name].method](ROUTES[name].path, createRouteHandler(name, dependencies));
  }
  return router as unknown as NodeMiddleware;
};
