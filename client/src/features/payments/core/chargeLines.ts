import type { FareLine, Payment, Ride } from '@sameway/contracts';
import { formatDistance } from '../../../format/distance';
import { formatDuration } from '../../../format/duration';

type ChargeLine = { label: string; amount: number };

/** The lines that add up to `payment.amount`. */
export const listChargeLines = (
  { fareBreakdown }: Pick<Ride, 'fareBreakdown'>,
  payment: Payment,
): ChargeLine[] => {
  if (fareBreakdown === null) return [{ label: 'Cancellation fee', amount: payment.amount }];
  const labels: Record<FareLine['kind'], string> = {
    base: 'Base fare',
    distance: `Distance · ${formatDistance(fareBreakdown.distanceKm)}`,
    time: `Time · ${formatDuration(fareBreakdown.durationMin)}`,
    minimum: 'Top-up to the minimum fare',
    cap: 'Fare cap',
  };
  return fareBreakdown.lines.map(({ kind, amount }) => ({ label: labels[kind], amount }));
};
