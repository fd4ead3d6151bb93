import { FlashList } from '@shopify/flash-list';
import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { Button } from './Button';
import { EmptyState, Loading } from './EmptyState';
import { QueryState } from './QueryState';
import { useBottomInset, usePullToRefresh } from './Screen';

const Gap = () => <View style={styles.gap} />;

/**
 * A long list with every state handled. Goes in `<Screen scroll={false}>`.
 * - query: a `usePagedQuery`, whose rows are drawn by `renderItem(item, index)`
 * - empty: an EmptyState's props, for when there are no rows
 * - header: scrolls above the rows, and shows even when there are none
 */
export function PagedList({ query, renderItem, empty, header, ...list }) {
  const inset = useBottomInset();
  const pull = usePullToRefresh();

  function loadMore() {
    if (query.hasNextPage && !query.isFetching) query.fetchNextPage();
  }

  // The button is the way on after a failed page, or if the end was reached during a refetch.
  const footer = query.isFetchingNextPage ? (
    <Loading label="Loading more" />
  ) : query.hasNextPage ? (
    <Button variant="plain" label="Show more" onPress={loadMore} />
  ) : null;

  return (
    <QueryState query={query}>
      {() =>
        query.items.length ? (
          <FlashList
            data={query.items}
            keyExtractor={(item) => item.id}
            renderItem={({ item, index }) => renderItem(item, index)}
            ItemSeparatorComponent={Gap}
            ListHeaderComponent={header}
            ListHeaderComponentStyle={header && styles.header}
            ListFooterComponent={footer}
            onEndReached={loadMore}
            // New rows arrive at the top, and should come into view there.
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ padding: space.gutter, paddingBottom: space.xl + inset }}
            refreshControl={pull}
            {...list}
          />
        ) : (
          <ScrollView
            refreshControl={pull}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.empty}
          >
            {header && <View style={styles.loneHeader}>{header}</View>}
            <EmptyState {...empty} />
          </ScrollView>
        )
      }
    </QueryState>
  );
}

const styles = StyleSheet.create({
  gap: { height: space.sm },
  header: { marginBottom: space.md },
  empty: { flexGrow: 1 },
  loneHeader: { padding: space.gutter },
});
