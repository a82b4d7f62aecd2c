import path from 'node:path';
import { describe } from 'node:test';
import { pathToFileURL } from 'node:url';
import { glob } from 'tinyglobby';
import { REPOSITORY_DIRECTORY } from '../devServer/directories';

type TestFileSelection = { directories: string[]; excludedDirectories?: string[] };

/**
 * Runs each `*.test.ts` file under `directories` as a suite of this process, in sequence. A process per file
 * would load the server's modules once per file, which takes longer than most files' tests.
 */
export const runTestFiles = async ({
  directories,
  excludedDirectories = [],
}: TestFileSelection): Promise<void> => {
  const filePaths = await glob(
    directories.map((directory) => `${directory}/**/*.test.ts`),
    { cwd: REPOSITORY_DIRECTORY, ignore: ['**/node_modules', ...excludedDirectories] },
  );
  if (filePaths.length === 0) throw new Error(`No test file is under ${directories.join(', ')}`);

  for (const filePath of filePaths.sort()) {
    // Inside describe(), the file's top-level hooks apply to its own tests only.
    await describe(filePath, async () => {
      await import(pathToFileURL(path.join(REPOSITORY_DIRECTORY, filePath)).href);
    });
  }
};
