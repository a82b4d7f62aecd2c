import type { MessageRecord } from '@sameway/server/ports/MessageRepository';
import type { OfferRecord } from '@sameway/server/ports/OfferRepository';
import type { PaymentRecord } from '@sameway/server/ports/PaymentRepository';
import type {
  AvailabilityRecord,
  PositionRecord,
  TracePoint,
} from '@sameway/server/ports/PresenceRepositories';
import type { RatingRecord } from '@sameway/server/ports/RatingRepository';
import type { AssignmentRecord, PageQuery, RideRecord } from '@sameway/server/ports/RideRepository';
import type { ShareLinkRecord } from '@sameway/server/ports/ShareLinkRepository';
import type { UserRecord } from '@sameway/server/ports/UserRepository';
import type { MemoryStore } from '../memoryStore';

export type RideTables = {
  users: Map<string, UserRecord>;
  rides: Map<string, RideRecord>;
  assignments: Map<string, AssignmentRecord>;
  offers: Map<string, OfferRecord>;
  availability: Map<string, AvailabilityRecord>;
  positions: Map<string, PositionRecord>;
  tracePoints: Map<string, TracePoint & { rideId: string; driverId: string }>;
  messages: Map<string, MessageRecord>;
  shareLinks: Map<string, ShareLinkRecord>;
  ratings: Map<string, RatingRecord>;
  payments: Map<string, PaymentRecord>;
};

export const getRideTables = (store: MemoryStore): RideTables => ({
  users: store.getTable('users'),
  rides: store.getTable('rides'),
  assignments: store.getTable('assignments'),
  offers: store.getTable('offers'),
  availability: store.getTable('availability'),
  positions: store.getTable('positions'),
  tracePoints: store.getTable('tracePoints'),
  messages: store.getTable('messages'),
  shareLinks: store.getTable('shareLinks'),
  ratings: store.getTable('ratings'),
  payments: store.getTable('payments'),
});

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

export const findActiveRide = ({ rides }: RideTables, userId: string): RideRecord | null =>
  findRow(rides, (ride) => ride.endedAt === null && (ride.riderId === userId || ride.driverId === userId));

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

type Method = (...parameters: never[]) => Promise<unknown>;

export type SynchronousRepository<Repository extends Record<string, Method>> = {
  [Name in keyof Repository]: (
    ...parameters: Parameters<Repository[Name]>
  ) => Awaited<ReturnType<Repository[Name]>>;
};

/** Wraps each synchronous method in the promise that the port declares. */
export const toAsyncRepository = <Repository extends Record<string, Method>>(
  methods: SynchronousRepository<Repository>,
): Repository => {
  const entries = Object.entries<(...parameters: never[]) => unknown>(methods);
  return Object.fromEntries(
    entries.map(([name, method]) => [
      name,
      (...parameters: never[]) => Promise.resolve(method(...parameters)),
    ]),
  ) as Repository;
};
