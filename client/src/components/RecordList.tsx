import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { getErrorMessage } from '../features/connectivity/errorMessages';
import { Banner } from './Banner';
import { Button } from './Button';

const CONTENT_STYLE = { paddingHorizontal: 20, paddingBottom: 24 };

// By default FlashList keeps the visible rows in place, which hides a new first row above the viewport.
const UNANCHORED_POSITION = { disabled: true };

const NextPageFooter = ({ query }: { query: UseInfiniteQueryResult }): ReactElement => {
  const fetchNextPage = (): void => void query.fetchNextPage();
  return query.isFetchNextPageError && !query.isFetching ? (
    <Banner
      tone="danger"
      message={getErrorMessage(query.error)}
      action={{ label: 'Retry', onPress: fetchNextPage }}
      className="mt-3"
    />
  ) : (
    <Button label="Show more" variant="text" isLoading={query.isFetching} onPress={fetchNextPage} />
  );
};

type RecordListProps<Item> = Pick<
  FlashListProps<Item>,
  'data' | 'renderItem' | 'refreshControl' | 'ListHeaderComponent' | 'ListEmptyComponent'
> & {
  /** The source of further pages, for a paginated list. */
  pagedQuery?: UseInfiniteQueryResult;
};

/** A virtualised list, newest first, that fills a `Screen` whose `isScrollable` is false. */
export const RecordList = <Item extends { id: string }>({
  pagedQuery,
  ...listProps
}: RecordListProps<Item>): ReactElement => (
  <FlashList
    {...listProps}
    keyExtractor={({ id }) => id}
    contentContainerStyle={CONTENT_STYLE}
    maintainVisibleContentPosition={UNANCHORED_POSITION}
    onEndReachedThreshold={2}
    onEndReached={() => {
      const canFetch = pagedQuery?.hasNextPage && !pagedQuery.isFetching && !pagedQuery.isFetchNextPageError;
      if (canFetch) void pagedQuery.fetchNextPage();
    }}
    ListFooterComponent={pagedQuery?.hasNextPage ? <NextPageFooter query={pagedQuery} /> : null}
  />
);
