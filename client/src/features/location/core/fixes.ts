import { POSITION_INTERVAL_MS, positionFixSchema, type PositionFix } from '@sameway/contracts';
import type { DeviceFix } from '../../../ports/LocationService';

// Android delivers fixes slightly before its interval; a strict comparison would skip every second one.
const SAMPLING_TOLERANCE_MS = 500;
// A fix this much older than its predecessor means that the device's clock was set back.
const CLOCK_RESET_THRESHOLD_MS = 60_000;

export const getFixAgeMs = (fix: DeviceFix): number => Math.max(0, Math.round(Date.now() - fix.timestampMs));

export const toPositionFix = (fix: DeviceFix): PositionFix => {
  const { lat, lng, heading, accuracyMeters } = fix;
  return { lat, lng, heading, accuracyMeters, ageMs: getFixAgeMs(fix) };
};

/** The server refuses a whole batch for one invalid fix. */
export const isValidFix = (fix: DeviceFix): boolean =>
  positionFixSchema.safeParse(toPositionFix(fix)).success;

export const isFixAfter = (fix: DeviceFix, previousFix: DeviceFix | null, minGapMs: number): boolean => {
  if (previousFix === null) return true;
  const gapMs = fix.timestampMs - previousFix.timestampMs;
  return gapMs >= minGapMs || gapMs < -CLOCK_RESET_THRESHOLD_MS;
};

/** Keeps one fix per POSITION_INTERVAL_MS, counting from `lastSampledFix`. */
export const sampleFixes = (fixes: DeviceFix[], lastSampledFix: DeviceFix | null): DeviceFix[] => {
  const sampledFixes: DeviceFix[] = [];
  for (const fix of fixes) {
    const previousFix = sampledFixes.at(-1) ?? lastSampledFix;
    if (isFixAfter(fix, previousFix, POSITION_INTERVAL_MS - SAMPLING_TOLERANCE_MS)) sampledFixes.push(fix);
  }
  return sampledFixes;
};
