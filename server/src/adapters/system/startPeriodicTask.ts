import type { Logger } from '../../ports/Logger';

type PeriodicTask = { name: string; intervalMs: number; run: () => Promise<unknown>; logger: Logger };

/** Runs never overlap, and an outage is logged once. The returned function stops the task and awaits its last run. */
export const startPeriodicTask = ({ name, intervalMs, run, logger }: PeriodicTask): (() => Promise<void>) => {
  let currentRun: Promise<void> | null = null;
  let isFailing = false;

  const runOnce = async (): Promise<void> => {
    try {
      await run();
      if (isFailing) logger.info({ task: name }, 'periodic task recovered');
      isFailing = false;
    } catch (error) {
      if (!isFailing) logger.error({ task: name, err: error }, 'periodic task failed');
      isFailing = true;
    }
  };

  const timer = setInterval(() => {
    currentRun ??= runOnce().finally(() => (currentRun = null));
  }, intervalMs);

  return async () => {
    clearInterval(timer);
    await currentRun;
  };
};
