import { addressSearchQuerySchema, citySchema, geocodingResultSchema } from '../cities';
import { coordinatesQuerySchema } from '../geometry';
import { createPageSchema } from '../primitives';
import type { RouteDefinition } from './routeDefinition';

export const CITY_ROUTES = {
  listCities: {
    method: 'get',
    path: '/cities',
    summary: 'List the active cities',
    response: createPageSchema(citySchema),
  },
  searchAddresses: {
    method: 'get',
    path: '/geocoding/search',
    summary: 'Search addresses, streets and points of interest',
    query: addressSearchQuerySchema,
    response: createPageSchema(geocodingResultSchema),
  },
  reverseGeocode: {
    method: 'get',
    path: '/geocoding/reverse',
    summary: 'Get the address or street at a point: one item, or none',
    query: coordinatesQuerySchema,
    response: createPageSchema(geocodingResultSchema),
  },
} as const satisfies Record<string, RouteDefinition>;
