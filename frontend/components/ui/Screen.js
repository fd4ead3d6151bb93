import { useContext, useState } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRefreshScreen } from '../../context/screenQueries';
import { InTabContext } from '../../context/tabs';
import { colors, column, space } from '../../theme';
import { Stack } from './layout';
import { PullToRefresh } from './PullToRefresh';

/** The room to leave for the home bar: none inside a tab, where the tab bar has left it. */
export function useBottomInset() {
  const { bottom } = useSafeAreaInsets();
  return useContext(InTabContext) ? 0 : bottom;
}

/** A `refreshControl` that refetches this screen. It spins only for a pull, not for any refetch. */
export function usePullToRefresh() {
  const refreshScreen = useRefreshScreen();
  const [refreshing, setRefreshing] = useState(false);
  async function onRefresh() {
    setRefreshing(true);
    await refreshScreen();
    setRefreshing(false);
  }
  return <PullToRefresh refreshing={refreshing} onRefresh={onRefresh} />;
}

/**
 * A scrolling, centred column that refreshes when pulled.
 * - footer: actions pinned beneath it
 * - scroll: false when the content scrolls by itself, as a list does
 * - white: a form, which has a white ground and is not pulled
 * - scrollRef: a ref to the scroll view
 */
export function Screen({ footer, scroll = true, white, scrollRef, children, style }) {
  const inset = useBottomInset();
  const pull = usePullToRefresh();
  const end = { paddingBottom: space.xl + (footer ? 0 : inset) };
  return (
    <View style={[styles.fill, { backgroundColor: white ? colors.card : colors.canvas }]}>
      {scroll ? (
        <ScrollView
          ref={scrollRef}
          // Lets a keyboard scroll a page that holds no controls.
          tabIndex={Platform.OS === 'web' ? 0 : undefined}
          keyboardShouldPersistTaps="handled"
          refreshControl={white ? undefined : pull}
          contentContainerStyle={[styles.content, end, style]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.fill, column, style]}>{children}</View>
      )}
      {footer && (
        <View style={[styles.bar, { paddingBottom: Math.max(inset, space.md) }]}>
          <Stack gap={space.sm} style={styles.actions}>
            {footer}
          </Stack>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { ...column, flexGrow: 1, gap: space.gutter, padding: space.gutter },
  bar: {
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
    backgroundColor: colors.card,
  },
  actions: { ...column, paddingHorizontal: space.gutter },
});
