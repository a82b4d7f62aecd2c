import { getCurrencyDigits, toMajorUnits, toMinorUnits, type FareLine } from '@sameway/contracts';
import type { CityRecord, FareRates } from '../../ports/CityRepository';

const RANGE_LOW_PERCENT = 90;
const RANGE_HIGH_PERCENT = 115;
const CAP_PERCENT = 120;

type TripMetrics = { distanceKm: number; durationMin: number };
type FareRange = { fareLow: number; fareHigh: number };
type FareTerms = { fareRates: FareRates; fareHigh: number; currency: string };

/** In minor units, one line per rate. */
const meterTrip = (rates: FareRates, trip: TripMetrics, currency: string): FareLine[] => [
  { kind: 'base', amount: toMinorUnits(rates.base, currency) },
  { kind: 'distance', amount: toMinorUnits(rates.perKm * trip.distanceKm, currency) },
  { kind: 'time', amount: toMinorUnits(rates.perMin * trip.durationMin, currency) },
];

const sumLines = (lines: FareLine[]): number => lines.reduce((total, line) => total + line.amount, 0);

/** The range that the rider is shown, in whole currency units. */
export const getFareRange = (rates: FareRates, trip: TripMetrics, currency: string): FareRange => {
  const estimate = Math.max(
    toMinorUnits(rates.minimum, currency),
    sumLines(meterTrip(rates, trip, currency)),
  );
  const toWholeUnits = (percent: number): number =>
    Math.round((estimate * percent) / (100 * 10 ** getCurrencyDigits(currency)));
  return {
    fareLow: toWholeUnits(RANGE_LOW_PERCENT),
    fareHigh: Math.max(1, toWholeUnits(RANGE_HIGH_PERCENT)),
  };
};

/** In major units. The lines add up to the total exactly. */
export const calculateFinalFare = (
  { fareRates, fareHigh, currency }: FareTerms,
  trip: TripMetrics,
): { total: number; lines: FareLine[] } => {
  const meteredLines = meterTrip(fareRates, trip, currency);
  const meteredFare = sumLines(meteredLines);
  const cap = Math.floor((toMinorUnits(fareHigh, currency) * CAP_PERCENT) / 100);
  const total = Math.min(cap, Math.max(toMinorUnits(fareRates.minimum, currency), meteredFare));
  const adjustment: FareLine = { kind: total > meteredFare ? 'minimum' : 'cap', amount: total - meteredFare };
  const lines = adjustment.amount === 0 ? meteredLines : [...meteredLines, adjustment];
  return {
    total: toMajorUnits(total, currency),
    lines: lines.map(({ kind, amount }) => ({ kind, amount: toMajorUnits(amount, currency) })),
  };
};

export const getLateCancellationFee = ({
  fareRates,
  currency,
}: Pick<CityRecord, 'fareRates' | 'currency'>): number => {
  const lowestMinimum = Math.min(...Object.values(fareRates).map((rates) => rates.minimum));
  return toMajorUnits(toMinorUnits(lowestMinimum, currency), currency);
};
