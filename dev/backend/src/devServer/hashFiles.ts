import { createHash } from 'node:crypto';
import { readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { REPOSITORY_DIRECTORY } from './directories';

const listFiles = async (entryPath: string): Promise<string[]> => {
  if ((await stat(entryPath)).isFile()) return [entryPath];
  const entries = await readdir(entryPath, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map((entry) => path.join(entry.parentPath, entry.name));
};

/** A cache key for the content of files and directories. A relative path starts at the repository. */
export const hashFiles = async (entryPaths: string[]): Promise<string> => {
  const hash = createHash('sha256');
  for (const entryPath of entryPaths) {
    const filePaths = await listFiles(path.resolve(REPOSITORY_DIRECTORY, entryPath));
    for (const filePath of filePaths.sort()) hash.update(await readFile(filePath));
  }
  return hash.digest('hex').slice(0, 16);
};
