import { execFile } from 'node:child_process';
import { mkdir } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { createValhallaConfig } from './valhallaConfig';

// The package's `valhalla` command exits 0 when the builder aborts, so the builder is run directly.
const BUILDER_PATH = join(
  dirname(createRequire(import.meta.url).resolve('@valhallajs/valhallajs')),
  process.platform,
  process.arch,
  'valhalla_build_tiles',
);
const REPORTED_LOG_LINE_COUNT = 3;

export const buildTiles = async (input: {
  filePath: string;
  tileDirectory: string;
  signal?: AbortSignal;
}): Promise<void> => {
  const { filePath, tileDirectory, signal } = input;
  await mkdir(tileDirectory, { recursive: true });
  const config = JSON.stringify(createValhallaConfig(tileDirectory, 'std_err'));
  try {
    await promisify(execFile)(BUILDER_PATH, ['--inline-config', config, resolve(filePath)], {
      maxBuffer: Infinity,
      signal,
    });
  } catch (error) {
    signal?.throwIfAborted();
    const { stderr, code, signal: exitSignal } = error as { stderr: string; code: unknown; signal: unknown };
    const lastLogLines = stderr.trim().split('\n').slice(-REPORTED_LOG_LINE_COUNT).join('\n');
    throw new Error(
      `valhalla_build_tiles failed on ${filePath} with ${String(exitSignal ?? code)}:\n${lastLogLines}`,
      { cause: error },
    );
  }
};
