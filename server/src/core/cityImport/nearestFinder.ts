import type { Coordinates } from '@sameway/contracts';
import { around } from 'geokdbush';
import KDBush from 'kdbush';

type NearestFinder<Item> = (point: Coordinates, maxDistanceKm?: number) => Item | undefined;

export const createNearestFinder = <Item extends Coordinates>(items: Item[]): NearestFinder<Item> => {
  const index = new KDBush(items.length);
  for (const { lat, lng } of items) index.add(lng, lat);
  index.finish();
  return ({ lat, lng }, maxDistanceKm) =>
    around(index, lng, lat, 1, maxDistanceKm).map((itemIndex) => items[itemIndex])[0];
};
