import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider as PaperDivider } from 'react-native-paper';
import { colors, radius, space } from '../../theme';
import { Stack } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * A white panel, which `onPress` makes a button.
 * - large: more padding, for a screen's main card
 * - outlined: for use on a white ground; selected: a black outline
 */
export function Card({ onPress, selected, large, outlined, style, ...props }) {
  const look = [
    styles.card,
    large && styles.large,
    outlined && styles.outlined,
    selected && styles.selected,
    style,
  ];
  return onPress ? (
    <Touchable onPress={onPress} style={look} {...props} />
  ) : (
    <View style={look} {...props} />
  );
}

export const Divider = () => <PaperDivider bold />;

/** A card of rows with hairlines between them. */
export function RowGroup({ outlined, children }) {
  return (
    <View style={[styles.card, styles.group, outlined && styles.outlined]}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

/** Content under an eyebrow. */
export function Section({ title, children, style }) {
  return (
    <Stack gap={space.sm} style={style}>
      <Text variant="eyebrow" heading style={styles.eyebrow}>
        {title}
      </Text>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.md,
    padding: space.card,
    borderRadius: radius.card,
    borderWidth: 1.5,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  large: { padding: space.sheet, borderRadius: radius.sheet },
  outlined: { borderColor: colors.border },
  selected: { borderColor: colors.ink },
  group: { gap: 0, paddingVertical: 2 },
  eyebrow: { paddingHorizontal: space.xs },
});
