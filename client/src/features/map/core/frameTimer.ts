// A car crosses about one screen point per frame at this rate, so more frames would only cost battery.
export const FRAME_INTERVAL_MS = 50;

const listeners = new Set<() => void>();
let intervalId: ReturnType<typeof setInterval> | undefined;

/** All listeners run in one timer callback, so React commits every moving car together. */
export const subscribeToFrames = (listener: () => void): (() => void) => {
  if (listeners.size === 0) {
    intervalId = setInterval(() => {
      for (const notify of listeners) notify();
    }, FRAME_INTERVAL_MS);
  }
  listeners.add(listener);
  return () => {
    if (listeners.delete(listener) && listeners.size === 0) clearInterval(intervalId);
  };
};
