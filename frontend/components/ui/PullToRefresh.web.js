// React Native for Web's RefreshControl does nothing.
import { useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, radius, shadows, space } from '../../theme';

const PULL_POINTS = 80;

/** Wraps a scroll view, and refreshes when that is dragged down from its top. */
export function PullToRefresh({ refreshing, onRefresh, style, children }) {
  const startY = useRef(Infinity);
  const [pulled, setPulled] = useState(false);

  function start({ currentTarget, touches }) {
    startY.current = currentTarget.firstChild.scrollTop > 0 ? Infinity : touches[0].pageY;
  }
  function release() {
    setPulled(false);
    if (pulled) onRefresh();
  }

  return (
    <View
      onTouchStart={start}
      onTouchMove={({ touches }) => setPulled(touches[0].pageY - startY.current > PULL_POINTS)}
      onTouchEnd={release}
      onTouchCancel={() => setPulled(false)}
      style={style}
    >
      {children}
      {(pulled || refreshing) && (
        <ActivityIndicator aria-label="Refreshing" color={colors.ink} style={styles.spinner} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  spinner: {
    ...shadows.floating,
    position: 'absolute',
    top: space.gutter,
    alignSelf: 'center',
    padding: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
});
