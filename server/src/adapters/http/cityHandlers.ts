import type { CITY_ROUTES } from '@sameway/contracts';
import type { CityCatalog } from '../../core/cities/cityCatalog';
import { toCity } from '../../core/cities/toCity';
import { createAddressSearch } from '../../core/geocoding/createAddressSearch';
import { reverseGeocode } from '../../core/geocoding/reverseGeocode';
import type { CityRepository } from '../../ports/CityRepository';
import type { RoutingService } from '../../ports/RoutingService';
import { toSinglePage, type RouteHandlers } from './routeHandlers';

export const createCityHandlers = (dependencies: {
  cityCatalog: CityCatalog;
  cities: CityRepository;
  routing: RoutingService;
}): RouteHandlers<keyof typeof CITY_ROUTES> => {
  const searchAddresses = createAddressSearch(dependencies);

  return {
    listCities: () => toSinglePage(dependencies.cityCatalog.listActive().map(toCity)),
    searchAddresses: async ({ query: { query, lat, lng } }) => {
      const position = lat === undefined || lng === undefined ? null : { lat, lng };
      return toSinglePage(await searchAddresses({ query, position }));
    },
    reverseGeocode: async ({ query }) => {
      const result = await reverseGeocode(dependencies, query);
      return toSinglePage(result ? [result] : []);
    },
  };
};
