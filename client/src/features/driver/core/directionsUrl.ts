import type { Coordinates } from '@sameway/contracts';

/** Apple Maps on iOS. On Android, a `geo:` URL opens the navigation app that the driver has chosen. */
export const buildDirectionsUrl = (platform: 'ios' | 'android', { lat, lng }: Coordinates): string => {
  const destination = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  return platform === 'ios'
    ? `https://maps.apple.com/?daddr=${destination}&dirflg=d`
    : `geo:${destination}?q=${destination}`;
};
