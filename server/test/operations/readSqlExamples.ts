import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

/** The SQL blocks of a page under docs/, or of its section with the given second-level heading. */
export const readSqlExamples = async (fileName: string, heading = ''): Promise<string[]> => {
  const manual = await readFile(join(import.meta.dirname, '../../../docs', fileName), 'utf8');
  const sections = manual.split(/^## /m).filter((section) => section.startsWith(heading));
  return Array.from(sections.join('').matchAll(/```sql\n([^`]+)```/g), ([, statement = '']) => statement);
};
