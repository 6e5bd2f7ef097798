import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { isFinal } from '@/api/http';
import type { Pages } from '@/api/requests';
import { Button } from '@/components/ui/Button';
import { EmptyState, type EmptyStateProps } from '@/components/ui/EmptyState';
import { Loaded } from '@/components/ui/Loaded';
import { usePullToRefresh } from '@/components/ui/usePullToRefresh';
import { space } from '@/constants/theme';

interface PagedListProps<Item> {
  pages: Pages<unknown>;
  items: Item[];
  keyOf: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactElement;
  header?: ReactElement;
  empty: EmptyStateProps;
}

/** A virtualised list that loads its next page near the end. Put it in a Screen that does not scroll. */
export function PagedList<Item>({
  pages,
  items,
  keyOf,
  renderItem,
  header,
  empty,
}: PagedListProps<Item>): ReactNode {
  const refreshControl = usePullToRefresh();

  function loadMore(): void {
    if (pages.hasNextPage && !pages.isFetching) void pages.fetchNextPage();
  }

  return (
    <FlatList
      data={isFinal(pages.error) ? [] : items}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => renderItem(item, index)}
      ListHeaderComponent={header}
      ListEmptyComponent={<Loaded query={pages}>{() => <EmptyState {...empty} />}</Loaded>}
      ListFooterComponent={
        pages.hasNextPage ? (
          <Button
            label="Show more"
            variant="plain"
            isBusy={pages.isFetchingNextPage}
            onPress={loadMore}
          />
        ) : null
      }
      onEndReached={pages.isError ? undefined : loadMore}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: space.sm, padding: space.md, paddingTop: space.sm },
});
