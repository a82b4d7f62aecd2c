import type { StartTicker } from '@sameway/dev-app/src/device/createSimulatedLocationService';

const WORKER_SOURCE = 'setInterval(() => postMessage(null), 1000)';

/** Browsers slow a hidden tab's timers to one a minute, which would make its driver stale. Workers are exempt. */
export const startWorkerTicker: StartTicker = (listener) => {
  const worker = new Worker(URL.createObjectURL(new Blob([WORKER_SOURCE], { type: 'text/javascript' })));
  worker.addEventListener('message', listener);
};
