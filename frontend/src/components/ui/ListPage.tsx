import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '@/src/theme';
import { Button } from './Button';
import { Column } from './Layout';
import { ListCell } from './ListCell';
import { PageFrame, useBottomRoom, useColumn, usePullToRefresh, type PageFrameProps } from './Page';
import { PageHeading, type PageHeadingProps } from './PageHeading';
import { DataAge, QueryFallback, Spinner, type QueryProgress } from './States';

/** The result of `useQuery` or `useInfiniteQuery` fits as it is. */
export interface ListQuery extends QueryProgress {
  dataUpdatedAt: number;
  isFetching: boolean;
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage?(): Promise<unknown>;
}

interface ListPageProps<Item> extends Omit<PageFrameProps, 'children'> {
  heading: PageHeadingProps;
  query: ListQuery;
  /** Undefined until there is data. */
  items: readonly Item[] | undefined;
  renderItem: (item: Item) => ReactElement;
  keyOf: (item: Item) => string;
  /** A `EmptyNotice` for a list that loaded and has nothing in it. */
  empty: ReactElement;
  /** Search, sort and filters, between the heading and the rows. */
  controls?: ReactNode;
  /** Floats over the list. */
  overlay?: ReactNode;
  /** The height at the bottom that the overlay covers, which the last row must clear. */
  overlayRoom?: number;
  listRef?: Ref<FlashListRef<Item>>;
  listProps?: Partial<FlashListProps<Item>>;
}

function RowGap(): ReactNode {
  return <View style={styles.rowGap} />;
}

/** A virtualized, paged list, with its loading, empty, error and offline states and the age of its data. */
export function ListPage<Item>({
  heading,
  query,
  items,
  renderItem,
  keyOf,
  empty,
  controls,
  overlay,
  overlayRoom = 0,
  listRef,
  listProps,
  ...frame
}: ListPageProps<Item>): ReactNode {
  const { t } = useTranslation();
  const bottomRoom = useBottomRoom();
  const column = useColumn();
  const loadMore = (): void => void query.fetchNextPage?.();
  return (
    <PageFrame {...frame}>
      <FlashList
        ref={listRef}
        data={items ?? []}
        renderItem={({ item }) => renderItem(item)}
        keyExtractor={keyOf}
        CellRendererComponent={ListCell}
        ItemSeparatorComponent={RowGap}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        refreshControl={usePullToRefresh(query.refetch)}
        onEndReachedThreshold={2}
        onEndReached={() =>
          query.hasNextPage &&
          !query.isFetchingNextPage &&
          !query.isFetchNextPageError &&
          loadMore()
        }
        contentContainerStyle={{
          ...column,
          paddingHorizontal: space.lg,
          paddingBottom: (frame.footer ? 0 : bottomRoom) + overlayRoom + space.lg,
        }}
        ListHeaderComponent={
          <Column gap={space.md} style={styles.header}>
            <PageHeading {...heading} />
            {controls}
            <DataAge query={query} />
          </Column>
        }
        ListEmptyComponent={items ? empty : <QueryFallback query={query} />}
        ListFooterComponent={
          query.isFetchingNextPage ? (
            <Spinner />
          ) : query.isFetchNextPageError ? (
            <Button
              kind="tinted"
              icon="rotate-cw"
              label={t('common.retry')}
              onPress={loadMore}
              style={styles.more}
            />
          ) : null
        }
        {...listProps}
      />
      {overlay && <View style={[styles.overlay, column]}>{overlay}</View>}
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: 12, paddingBottom: space.md },
  overlay: { position: 'absolute', top: 0, bottom: 0, pointerEvents: 'box-none' },
  rowGap: { height: 10 },
  more: { marginTop: space.md },
});
