import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, rename } from 'node:fs/promises';
import path from 'node:path';

/** Another process may be reading `filePath`, so it appears in one step. */
export const writeIfMissing = async (
  filePath: string,
  write: (draftPath: string) => Promise<void>,
): Promise<void> => {
  if (existsSync(filePath)) return;
  const draftPath = `${filePath}.${randomUUID()}`;
  await mkdir(path.dirname(filePath), { recursive: true });
  await write(draftPath);
  await rename(draftPath, filePath);
};
