import { execa } from 'execa';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { REPOSITORY_DIRECTORY } from './directories';
import type { RegisterCleanup } from './runDevCommand';

// With these, the Expo CLI works without internet access.
const PHONE_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
const PREVIEW_ENVIRONMENT = { ...PHONE_ENVIRONMENT, EXPO_UNSTABLE_HEADLESS: '1' };

const runInPreview = execa({
  cwd: path.join(REPOSITORY_DIRECTORY, 'dev/preview'),
  preferLocal: true,
  env: PREVIEW_ENVIRONMENT,
});
const runInPhone = execa({ cwd: path.join(REPOSITORY_DIRECTORY, 'dev/phone'), preferLocal: true });

export const exportPreview = async (outputDirectory: string): Promise<void> => {
  await runInPreview('expo', [
    'export',
    '--platform',
    'web',
    '--no-minify',
    // Metro's default leaves a core idle, which is half of a two-core machine.
    `--max-workers=${availableParallelism()}`,
    '--output-dir',
    outputDirectory,
  ]);
};

type Metro = PromiseLike<{ exitCode?: number }> & { kill: () => boolean };

/** Ends the command when Metro ends, and Metro when the command ends. */
const superviseMetro = (metro: Metro, registerCleanup: RegisterCleanup): void => {
  let isStopping = false;
  registerCleanup(() => {
    isStopping = true;
    metro.kill();
    return metro;
  });
  void metro.then(({ exitCode }) => {
    if (isStopping) return;
    // In the phone's interactive Metro, Ctrl-C is a key press that only Metro receives.
    if (exitCode === 0) process.kill(process.pid, 'SIGTERM');
    else throw new Error(`Metro exited with code ${exitCode ?? 'none'}`);
  });
};

/** Only Metro's errors are shown: its own address, which has no API behind it, would mislead. */
export const startPreviewMetro = (port: number, registerCleanup: RegisterCleanup): void => {
  const options = { stdio: ['ignore', 'ignore', 'inherit'], reject: false } as const;
  superviseMetro(
    runInPreview('expo', ['start', '--localhost', '--port', String(port)], options),
    registerCleanup,
  );
};

export const startPhoneMetro = (variables: NodeJS.ProcessEnv, registerCleanup: RegisterCleanup): void => {
  const options = { stdio: 'inherit', reject: false, env: { ...PHONE_ENVIRONMENT, ...variables } } as const;
  superviseMetro(runInPhone('expo', ['start', '--dev-client', '--lan'], options), registerCleanup);
};
