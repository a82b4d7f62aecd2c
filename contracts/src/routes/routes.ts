import type { z } from 'zod';
import { ACCOUNT_ROUTES } from './accountRoutes';
import { CITY_ROUTES } from './cityRoutes';
import { RIDE_ROUTES } from './rideRoutes';
import { SHARING_ROUTES } from './sharingRoutes';

/** Every JSON route. The server's handlers, the API clients and the OpenAPI document derive from it. */
export const ROUTES = { ...RIDE_ROUTES, ...CITY_ROUTES, ...SHARING_ROUTES, ...ACCOUNT_ROUTES };

export type RouteName = keyof typeof ROUTES;
type Route<Name extends RouteName> = (typeof ROUTES)[Name];
type RequestPart<Name extends RouteName> = keyof Route<Name> & ('params' | 'query' | 'body');
type ImageBody<Name extends RouteName, Bytes> =
  Route<Name> extends { hasImageBody: true } ? { body: Bytes } : unknown;

/** What a client sends: `{ params, query, body }`, each only where the route declares it. */
export type RouteRequest<Name extends RouteName> = {
  [Part in RequestPart<Name>]: z.input<Route<Name>[Part]>;
} & ImageBody<Name, ArrayBuffer>;

/** What a server handler receives after validation. */
export type ParsedRouteRequest<Name extends RouteName> = {
  [Part in RequestPart<Name>]: z.output<Route<Name>[Part]>;
} & ImageBody<Name, Uint8Array>;

export type RouteResponse<Name extends RouteName> =
  Route<Name> extends { response: infer Schema } ? z.output<Schema> : void;

/** The typed call that every API client exposes. A refusal rejects with `ApiError`. */
export type CallRoute = <Name extends RouteName>(
  name: Name,
  request: RouteRequest<Name> & { signal?: AbortSignal },
) => Promise<RouteResponse<Name>>;

export const buildRoutePath = (path: string, params: Record<string, string> = {}): string =>
  path.replace(/:(\w+)/g, (_match, name: string) => encodeURIComponent(params[name] ?? ''));
