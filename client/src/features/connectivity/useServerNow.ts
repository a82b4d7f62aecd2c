import { useEffect, useState } from 'react';
import { getServerNowMs, watchServerClock } from './serverClock';

/** The server's time in milliseconds. The calling component re-renders every `intervalMs`. */
export const useServerNow = (intervalMs: number): number => {
  const [nowMs, setNowMs] = useState(getServerNowMs);
  useEffect(() => watchServerClock(intervalMs, () => setNowMs(getServerNowMs())), [intervalMs]);
  return nowMs;
};
