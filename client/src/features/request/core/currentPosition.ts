import { measureDistanceKm, type Coordinates } from '@sameway/contracts';

const MIN_MOVEMENT_KM = 0.025;

/** Keeps `previous` until `fix` has left it, so that GPS jitter causes no address lookup. */
export const stabilizePosition = (previous: Coordinates | null, fix: Coordinates): Coordinates =>
  previous && measureDistanceKm(previous, fix) < MIN_MOVEMENT_KM ? previous : { lat: fix.lat, lng: fix.lng };
