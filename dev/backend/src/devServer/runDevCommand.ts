import { describeError } from '@sameway/server/cli/describeError';
import closeWithGrace from 'close-with-grace';
import getPort, { portNumbers } from 'get-port';

const SHUTDOWN_TIMEOUT_MS = 5_000;
const DEFAULT_PORT = 3000;

export type RegisterCleanup = (cleanUp: () => unknown) => void;

/** PORT, or the first free port from 3000. */
export const choosePort = async (): Promise<number> =>
  Number(process.env.PORT) || getPort({ port: portNumbers(DEFAULT_PORT, DEFAULT_PORT + 100) });

/** Runs until a signal or a failure, then runs the registered cleanups in reverse order and exits. */
export const runDevCommand = (command: (registerCleanup: RegisterCleanup) => Promise<void>): void => {
  const cleanups: (() => unknown)[] = [];

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: false }, async ({ err }) => {
    if (err) console.error(`\n${describeError(err)}`);
    for (const cleanUp of cleanups.toReversed()) await cleanUp();
  });

  // closeWithGrace receives a failure as an unhandled rejection.
  void command((cleanUp) => cleanups.push(cleanUp));
};
