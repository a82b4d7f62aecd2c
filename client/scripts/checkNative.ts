import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import path from 'node:path';
import { checkBundles } from './checkBundles';
import { checkNativeProjects } from './checkNativeProjects';
import { CLIENT_DIRECTORY } from './runExpo';

// Inside the repository, so that the prebuild copy resolves the workspace's node_modules.
const CACHE_DIRECTORY = path.join(CLIENT_DIRECTORY, '../.cache');

const checkNative = async (): Promise<void> => {
  mkdirSync(CACHE_DIRECTORY, { recursive: true });
  const temporaryDirectory = mkdtempSync(path.join(CACHE_DIRECTORY, 'native-check-'));
  try {
    await checkNativeProjects(path.join(temporaryDirectory, 'project'));
    checkBundles(path.join(temporaryDirectory, 'export'));
  } finally {
    rmSync(temporaryDirectory, { recursive: true, force: true });
  }
};

checkNative().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
