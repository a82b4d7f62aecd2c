import type { Page } from '@sameway/contracts';
import { useInfiniteQuery, type InfiniteData, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { RIDE_RECORDS_KEY } from './rideKeys';

type PageRequest = { query: { cursor?: string }; signal: AbortSignal };

const flattenPages = <Item>({ pages }: InfiniteData<Page<Item>>): Item[] =>
  pages.flatMap(({ items }) => items);

/** A cursor-paginated list that is fetched again when a ride's outcome changes. */
export const useRideRecordPages = <Item>(
  listName: string,
  fetchPage: (request: PageRequest) => Promise<Page<Item>>,
): UseInfiniteQueryResult<Item[]> =>
  useInfiniteQuery({
    queryKey: [...RIDE_RECORDS_KEY, listName],
    queryFn: ({ pageParam, signal }) => fetchPage({ query: { cursor: pageParam }, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: flattenPages,
  });
