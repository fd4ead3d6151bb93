import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../theme';
import { IconCircle } from './Icon';
import { Inline, Stack } from './layout';
import { Text } from './Text';

/** `items` is `[{title, detail, time, icon, tone}]`, in the order to show them. */
export function Timeline({ items }) {
  return (
    <View role="list">
      {items.map(({ title, detail, time, icon = 'check', tone }, index) => {
        const last = index === items.length - 1;
        return (
          <Inline key={index} role="listitem" align="stretch" gap={space.md}>
            <Stack align="center" gap={0}>
              <IconCircle name={icon} tone={tone} size={28} />
              {!last && <View style={styles.thread} />}
            </Stack>
            <Stack grow gap={2} style={[styles.words, !last && styles.spaced]}>
              <Text variant="label">{title}</Text>
              {detail ? <Text>{detail}</Text> : null}
              {time && <Text variant="meta">{time}</Text>}
            </Stack>
          </Inline>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  thread: { flex: 1, width: 2, backgroundColor: colors.border },
  words: { paddingTop: space.xs },
  spaced: { paddingBottom: space.gutter },
});
