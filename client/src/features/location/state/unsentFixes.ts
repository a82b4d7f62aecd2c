import { coordinatesSchema, MAX_FIXES_PER_UPLOAD, type PositionFix } from '@sameway/contracts';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { DeviceFix } from '../../../ports/LocationService';
import type { KeyValueStorage } from '../../../ports/Storage';
import { readJson, writeJson } from '../../../storage/jsonStorage';
import { isFixAfter, isValidFix, toPositionFix } from '../core/fixes';

const STORAGE_KEY = 'location.unsentFixes';

const bufferSchema = z.object({
  rideId: z.string().nullable(),
  fixes: z.array(
    coordinatesSchema.extend({
      heading: z.number().nullable(),
      accuracyMeters: z.number().nullable(),
      timestampMs: z.number(),
    }),
  ),
});
type FixBuffer = z.infer<typeof bufferSchema>;

const EMPTY_BUFFER: FixBuffer = { rideId: null, fixes: [] };
const bufferStore = createStore<FixBuffer>(() => EMPTY_BUFFER);

export const getTracedRideId = (): string | null => bufferStore.getState().rideId;

/** Discards the fixes of any other ride. */
export const setTracedRideId = (rideId: string | null): void => {
  if (rideId !== getTracedRideId()) bufferStore.setState({ rideId, fixes: [] });
};

/** Halves the sampling rate rather than dropping the oldest fixes, so the trace still spans the ride. */
const limitFixCount = (fixes: DeviceFix[]): DeviceFix[] =>
  fixes.length <= MAX_FIXES_PER_UPLOAD
    ? fixes
    : limitFixCount(fixes.filter((_fix, index) => index % 2 === 0 || index === fixes.length - 1));

export const appendUnsentFixes = (newFixes: DeviceFix[]): void => {
  const { fixes } = bufferStore.getState();
  const laterFixes = newFixes.filter((fix) => isFixAfter(fix, fixes.at(-1) ?? null, 1));
  bufferStore.setState({ fixes: limitFixCount([...fixes, ...laterFixes]) });
};

/**
 * Calls `send` with the unsent fixes, oldest first, and removes them from the buffer once it resolves.
 * Their ages are relative to this call, so a retry must call it again.
 */
export const sendWithUnsentFixes = async <Result>(
  send: (positions: PositionFix[]) => Promise<Result>,
): Promise<Result> => {
  const sentFixes = new Set(bufferStore.getState().fixes);
  // A correction of the device's clock can put the age of a buffered fix out of range.
  const result = await send([...sentFixes].filter(isValidFix).map(toPositionFix));
  bufferStore.setState(({ fixes }) => ({ fixes: fixes.filter((fix) => !sentFixes.has(fix)) }));
  return result;
};

/** Restores the buffer from `storage`, then saves every change. Resolves to the unsubscribe function. */
export const persistUnsentFixes = async (storage: KeyValueStorage): Promise<() => void> => {
  bufferStore.setState((await readJson(storage, STORAGE_KEY, bufferSchema)) ?? EMPTY_BUFFER);
  return bufferStore.subscribe((buffer) =>
    writeJson(storage, STORAGE_KEY, buffer.rideId === null ? null : buffer),
  );
};
