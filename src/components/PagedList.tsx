import { useScrollToTop } from '@react-navigation/native';
import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { toApiError } from '../core/http/apiError';
import { useIsOnline } from '../hooks/useIsOnline';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { Banner } from './Banner';
import { ErrorState } from './ErrorState';
import { HomeBarSpace } from './HomeBarSpace';
import { ListSkeleton } from './Skeleton';

/** What the list needs of an infinite query. */
export interface Pages {
  error?: unknown;
  isFetching: boolean;
  hasNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => unknown;
  refetch: (options: { refetchCachedPages: boolean }) => unknown;
}

interface PagedListProps<Item> {
  pages: Pages;
  /** Undefined until the first page is there. */
  items: Item[] | undefined;
  renderItem: (item: Item) => ReactElement;
  header?: ReactNode;
  empty: ReactNode;
  /** Replaces the gutters and the gap between rows. */
  className?: string;
}

/** An endless list with its loading, empty and error states. */
export function PagedList<Item extends { id: string }>({
  pages,
  items,
  renderItem,
  header,
  empty,
  className = 'gap-3 p-4',
}: PagedListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const startOver = (): unknown => pages.refetch({ refetchCachedPages: false });
  const refreshControl = usePullToRefresh(startOver);
  const hasFailed = pages.error !== undefined && !pages.isFetching;
  const onEndReached = useNextPage(pages);
  const list = useRef<FlatList<Item>>(null);
  useScrollToTop(list);

  const placeholder = hasFailed ? (
    <ErrorState error={pages.error} onRetry={startOver} />
  ) : (
    <ListSkeleton />
  );

  // Offline, the banner over the list already says why nothing is new.
  const problem = (retry: () => unknown): ReactNode =>
    items &&
    hasFailed &&
    isOnline && (
      <Banner
        tone='danger'
        title={toApiError(pages.error).message}
        action={{ label: t('retry'), onPress: () => void retry() }}
      />
    );
  const top = pages.isFetchNextPageError
    ? header
    : problem(startOver) || header;

  return (
    <FlatList
      ref={list}
      testID='paged-list'
      data={items}
      keyExtractor={item => item.id}
      renderItem={({ item }) => renderItem(item)}
      ListHeaderComponent={top ? <>{top}</> : null}
      ListEmptyComponent={
        <View className='grow'>{items ? empty : placeholder}</View>
      }
      ListFooterComponent={
        <>
          {pages.hasNextPage && !hasFailed && <ListSkeleton rows={1} />}
          {pages.isFetchNextPageError && problem(pages.fetchNextPage)}
          <HomeBarSpace />
        </>
      }
      onEndReached={onEndReached}
      refreshControl={refreshControl}
      windowSize={7}
      keyboardShouldPersistTaps='handled'
      keyboardDismissMode='on-drag'
      className='flex-1'
      contentContainerClassName={`grow ${className}`}
    />
  );
}

/** A list reports its end only once, so a report during a refresh must wait. */
function useNextPage({
  isFetching,
  hasNextPage,
  fetchNextPage,
}: Pages): () => void {
  const [isAtEnd, setAtEnd] = useState(false);

  useEffect(() => {
    if (isAtEnd && !isFetching) {
      setAtEnd(false);
      if (hasNextPage) {
        void fetchNextPage();
      }
    }
  }, [isAtEnd, isFetching, hasNextPage, fetchNextPage]);

  return () => setAtEnd(hasNextPage);
}
