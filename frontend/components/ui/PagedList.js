import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { Button } from './Button';
import { EmptyState, Loading } from './EmptyState';
import { QueryState } from './QueryState';
import { useBottomInset, usePullToRefresh } from './Screen';

const Gap = () => <View style={styles.gap} />;

/** The rows of a `usePagedQuery`, with every state handled. Goes in `<Screen scroll={false}>`. */
export function PagedList({ query, renderItem, empty, header, ...list }) {
  const inset = useBottomInset();
  const pull = usePullToRefresh(query.refetch);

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
            {...pull}
            {...list}
          />
        ) : (
          <>
            {header && <View style={styles.loneHeader}>{header}</View>}
            <EmptyState {...empty} />
          </>
        )
      }
    </QueryState>
  );
}

const styles = StyleSheet.create({
  gap: { height: space.sm },
  header: { marginBottom: space.md },
  loneHeader: { padding: space.gutter },
});
