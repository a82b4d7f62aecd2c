import type { Page, ParsedRouteRequest, ROUTES, RouteName, RouteResponse } from '@sameway/contracts';

type Caller<Name extends RouteName> = (typeof ROUTES)[Name] extends { isPublic: true }
  ? unknown
  : { userId: string };

/** A handler receives a validated request. It refuses by throwing `ApiError`. */
export type RouteHandlers<Names extends RouteName = RouteName> = {
  [Name in Names]: (
    request: ParsedRouteRequest<Name> & Caller<Name>,
  ) => RouteResponse<Name> | Promise<RouteResponse<Name>>;
};

export const toSinglePage = <Item>(items: Item[]): Page<Item> => ({ items, nextCursor: null });
