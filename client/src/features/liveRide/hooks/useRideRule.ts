import type { Ride } from '@sameway/contracts';
import { useCallback, useSyncExternalStore } from 'react';
import { useRuntime } from '../../../runtime/runtimeContext';
import { getServerNowMs, watchServerClock } from '../../connectivity/serverClock';

const EVALUATION_INTERVAL_MS = 1_000;

/** Evaluates `rule` with the newest position and the server's time. Re-renders only when its result changes. */
export const useRideRule = <Result extends string | number | boolean>(
  ride: Ride,
  rule: (ride: Ride, nowMs: number) => Result,
): Result => {
  const { positions } = useRuntime().rides;
  const subscribe = useCallback(
    (listener: () => void) => {
      const unsubscribers = [
        positions.subscribe(listener),
        watchServerClock(EVALUATION_INTERVAL_MS, listener),
      ];
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
    [positions],
  );
  return useSyncExternalStore(subscribe, () =>
    rule({ ...ride, driverPosition: positions.getState().driver[ride.id] ?? null }, getServerNowMs()),
  );
};
