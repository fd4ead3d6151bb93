import { ANSWER_WINDOW_MS } from '@ride/common/limits.js';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/screen/time';
import { colors, radius } from '../../theme';
import { Inline, Text } from '../ui';

const URGENT_SECONDS = 15;

/** The time left to answer a request. */
export function Countdown({ ride }) {
  const leftMs = Math.min(ANSWER_WINDOW_MS, Math.max(0, new Date(ride.deadlineAt) - useNow(250)));
  const seconds = Math.ceil(leftMs / 1000);
  const color = seconds <= URGENT_SECONDS ? colors.danger : colors.ink;
  return (
    <Inline role="timer" aria-label={`${seconds} seconds left to answer`}>
      <View style={styles.track}>
        <View
          style={[
            styles.bar,
            { width: `${(100 * leftMs) / ANSWER_WINDOW_MS}%`, backgroundColor: color },
          ]}
        />
      </View>
      <Text variant="label" color={color} style={styles.seconds}>{`${seconds} s`}</Text>
    </Inline>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, height: 6, borderRadius: radius.pill, backgroundColor: colors.border },
  bar: { height: 6, borderRadius: radius.pill },
  seconds: { minWidth: 36, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
