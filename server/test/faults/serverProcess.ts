import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { TEST_ENVIRONMENT } from '@sameway/dev-backend/testing/startTestServer';

const ENTRY_PATH = fileURLToPath(new URL('../../src/main.ts', import.meta.url));

export type ServerProcess = {
  port: number;
  url: string;
  logMessages: string[];
  /** Sends SIGKILL and waits for the exit. */
  kill: () => Promise<unknown>;
};

/** Starts the production entry, and resolves when it listens. */
export const spawnServer = (env: Record<string, string>): Promise<ServerProcess> =>
  new Promise((resolve, reject) => {
    const child = spawn(process.execPath, ['--import', 'tsx', ENTRY_PATH], {
      env: { ...process.env, ...TEST_ENVIRONMENT, LOG_LEVEL: 'info', ...env },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    const exit = once(child, 'exit');
    exit.then(() => reject(new Error(`the server exited with ${String(child.exitCode)}`)), reject);

    const kill = (): Promise<unknown> => {
      child.kill('SIGKILL');
      return exit;
    };
    const logMessages: string[] = [];
    createInterface(child.stdout).on('line', (line) => {
      const { msg, port } = JSON.parse(line) as { msg: string; port: number };
      logMessages.push(msg);
      if (msg === 'server listening') resolve({ port, url: `http://127.0.0.1:${port}`, logMessages, kill });
    });
  });
