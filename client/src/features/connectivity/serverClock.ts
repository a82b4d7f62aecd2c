import { createStore } from 'zustand/vanilla';

const offsetMsStore = createStore<number>(() => 0);

/** The current time by the server's clock, which every deadline in the API refers to. */
export const getServerNowMs = (): number => Date.now() + offsetMsStore.getState();

export const synchronizeServerClock = (serverTime: string): void =>
  offsetMsStore.setState(Date.parse(serverTime) - Date.now());

/** Calls `listener` every `intervalMs` and after each correction. Returns the unsubscribe function. */
export const watchServerClock = (intervalMs: number, listener: () => void): (() => void) => {
  const timer = setInterval(listener, intervalMs);
  const unsubscribe = offsetMsStore.subscribe(listener);
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
};
