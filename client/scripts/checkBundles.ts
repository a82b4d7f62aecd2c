import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { z } from 'zod';
import { CLIENT_DIRECTORY, runExpo } from './runExpo';

const MAX_BUNDLE_BYTES = 8_000_000;
// Source map paths are relative to the workspace root, and dev workspaces are also linked into node_modules.
const DEV_MODULE_PATTERN = /^\/?dev\/|node_modules\/@sameway\/dev-/;

const platformMetadataSchema = z.object({ bundle: z.string() });
const metadataSchema = z.object({
  fileMetadata: z.object({ ios: platformMetadataSchema, android: platformMetadataSchema }),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

const readJson = (filePath: string): unknown => JSON.parse(readFileSync(filePath, 'utf8'));

const checkBundle = (platform: string, bundlePath: string): void => {
  const { sources } = sourceMapSchema.parse(readJson(`${bundlePath}.map`));
  assert.ok(sources.includes('/client/index.ts'), `${platform} source map has no /client/index.ts`);
  const devModules = sources.filter((source) => DEV_MODULE_PATTERN.test(source));
  assert.deepEqual(devModules, [], `${platform} bundle contains dev modules: ${devModules.join(', ')}`);

  const { size } = statSync(bundlePath);
  assert.ok(size <= MAX_BUNDLE_BYTES, `${platform} bundle is ${size} bytes, limit ${MAX_BUNDLE_BYTES}`);
  console.log(`${platform} bundle: ${(size / 1e6).toFixed(2)} MB, ${sources.length} modules, none from dev/`);
};

export const checkBundles = (outputDirectory: string): void => {
  const platformArguments = ['--platform', 'ios', '--platform', 'android'];
  runExpo(CLIENT_DIRECTORY, [
    'export',
    ...platformArguments,
    '--source-maps',
    // Metro's default leaves a core idle, which is half of a two-core machine.
    `--max-workers=${availableParallelism()}`,
    '--output-dir',
    outputDirectory,
  ]);
  const { fileMetadata } = metadataSchema.parse(readJson(path.join(outputDirectory, 'metadata.json')));
  for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
    checkBundle(platform, path.join(outputDirectory, bundle));
  }
};
