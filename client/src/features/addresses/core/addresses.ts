import { measureDistanceKm, type Address, type Coordinates, type SavedAddress } from '@sameway/contracts';
import { normalizeSearchText } from '../../../format/searchText';

/** A point of a route. One that came from the GPS or the map has no label until it is reverse geocoded. */
export type Stop = Address | Coordinates;

export const SHORTCUT_KINDS = ['home', 'work'] as const;
export type ShortcutKind = (typeof SHORTCUT_KINDS)[number];
export const SHORTCUT_NAMES: Record<ShortcutKind, string> = { home: 'Home', work: 'Work' };

const KIND_ORDER = [...SHORTCUT_KINDS, 'other'];
const SAME_ADDRESS_DISTANCE_KM = 0.05;

export const hasLabel = (stop: Stop): stop is Address => 'label' in stop;

export const toCoordinates = ({ lat, lng }: Coordinates): Coordinates => ({ lat, lng });

export const toAddress = ({ lat, lng, label, secondaryLabel }: Address): Address => ({
  lat,
  lng,
  label,
  secondaryLabel,
});

export const getAddressKey = ({ label, lat, lng }: Address): string => `${label} ${lat} ${lng}`;

export const sortSavedAddresses = (savedAddresses: SavedAddress[]): SavedAddress[] =>
  KIND_ORDER.flatMap((kind) => savedAddresses.filter((saved) => saved.kind === kind));

/** Removes the addresses that repeat one of `excludedAddresses`. */
export const excludeAddresses = <Item extends Address>(
  addresses: Item[],
  excludedAddresses: Address[],
): Item[] =>
  addresses.filter(
    (address) =>
      !excludedAddresses.some(
        (excluded) =>
          excluded.label === address.label && measureDistanceKm(excluded, address) < SAME_ADDRESS_DISTANCE_KM,
      ),
  );

const splitWords = (text: string): string[] => normalizeSearchText(text).split(/[\s,]+/);

/** Whether every word of `query` starts a word of `text`, ignoring case and accents. */
export const matchesQuery = (text: string, query: string): boolean => {
  const words = splitWords(text);
  return splitWords(query).every((prefix) => words.some((word) => word.startsWith(prefix)));
};
