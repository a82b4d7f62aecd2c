import type { PageQuery } from '@sameway/server/ports/RideRepository';

type Predicate<Row> = (row: Row) => boolean;

export const filterRows = <Row>(table: Map<string, Row>, predicate: Predicate<Row>): Row[] =>
  [...table.values()].filter(predicate);

export const findRow = <Row>(table: Map<string, Row>, predicate: Predicate<Row>): Row | null =>
  filterRows(table, predicate)[0] ?? null;

export const updateRows = <Row>(
  table: Map<string, Row>,
  predicate: Predicate<Row>,
  changes: Partial<Row>,
): void => {
  for (const [key, row] of table) if (predicate(row)) table.set(key, { ...row, ...changes });
};

export const deleteRows = <Row>(table: Map<string, Row>, predicate: Predicate<Row>): void => {
  for (const [key, row] of table) if (predicate(row)) table.delete(key);
};

export const selectPage = <Row extends { id: string }>(
  rows: Row[],
  getTime: (row: Row) => Date,
  { cursor, limit }: PageQuery,
): Row[] => {
  const buildKey = (time: Date, id: string): string => `${time.toISOString()} ${id}`;
  const getKey = (row: Row): string => buildKey(getTime(row), row.id);
  return rows
    .filter((row) => cursor === null || getKey(row) < buildKey(cursor.time, cursor.id))
    .sort((first, second) => (getKey(first) < getKey(second) ? 1 : -1))
    .slice(0, limit);
};
