import type { Address } from '@sameway/contracts';
import { useReverseGeocoding } from '../api/geocodingQueries';
import { hasLabel, toCoordinates, type Stop } from '../core/addresses';

/**
 * The address at `stop`, with the stop's own coordinates. Null while it is being looked up. A point without a
 * name, or whose lookup failed, gets `fallbackLabel`.
 */
export const useStopAddress = (stop: Stop | null, fallbackLabel = 'Pinned location'): Address | null => {
  const { data: result, isPending } = useReverseGeocoding(stop && !hasLabel(stop) ? stop : null);
  if (stop === null || hasLabel(stop)) return stop;
  if (isPending) return null;
  return {
    ...toCoordinates(stop),
    label: result?.label ?? fallbackLabel,
    secondaryLabel: result?.secondaryLabel ?? null,
  };
};
