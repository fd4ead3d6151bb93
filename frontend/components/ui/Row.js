import { StyleSheet, View } from 'react-native';
import { size, space } from '../../theme';
import { Icon, IconCircle } from './Icon';
import { Inline, Stack } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * A line in a list, which `onPress` makes a button. Other props go to its Touchable.
 * - icon, tone: a disc before the words, or `left` for any other element
 * - title, subtitle, children: one under another
 * - right: ends the row, as part of its tap target; action: a control of its own beside it
 * - lines: caps the subtitle; prose: for a subtitle that is a paragraph
 */
export function Row({ icon, tone, left, title, subtitle, right, action, children, ...props }) {
  const { onPress, lines, prose, style, ...touchable } = props;
  const content = (
    <>
      {left ?? (icon && <IconCircle name={icon} tone={tone} />)}
      <Stack grow gap={2}>
        <Text variant="row" color={tone === 'bad' && !subtitle ? 'danger' : 'ink'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="meta" numberOfLines={lines} style={styles.subtitle}>
            {subtitle}
          </Text>
        ) : null}
        {children}
      </Stack>
      {right}
      {onPress && !action && right === undefined && <Icon name="chevron-right" color="muted" />}
    </>
  );
  return (
    <Inline gap={space.xs} style={style}>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.row} {...touchable}>
          {content}
        </Touchable>
      ) : (
        <View style={[styles.row, prose && styles.prose]}>{content}</View>
      )}
      {action}
    </Inline>
  );
}

/** A label with its value on the right, or beneath when it is too long. */
export function Fact({ label, value }) {
  return (
    <Inline wrap align="flex-start" justify="space-between" gap={space.gutter} style={styles.fact}>
      <Text color="muted">{label}</Text>
      <Text variant="label" selectable style={styles.value}>
        {value}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: 10,
  },
  prose: { alignItems: 'flex-start', paddingVertical: space.md },
  subtitle: { fontSize: 13, lineHeight: 18 },
  fact: { rowGap: 2, paddingVertical: space.md },
  value: { flexShrink: 1 },
});
