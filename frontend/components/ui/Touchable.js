import { Pressable, StyleSheet } from 'react-native';
import { colors } from '../../theme';
import { onSpace } from './keys';
import { unlessDoubleTap } from './tapGuard';

/**
 * Anything that can be tapped: dimmed while pressed, and deaf to the second half of a double tap.
 * - label: what a screen reader calls it, if its own text will not do
 * - repeatable: for a control that is meant to be tapped quickly again, such as zoom
 */
export function Touchable({ label, repeatable, role = 'button', onPress, ...props }) {
  const { disabled, style } = props;
  // Handlers often take an optional argument, which the press event must not fill.
  const press = () => onPress?.();
  return (
    <Pressable
      role={role}
      aria-label={label}
      {...(role !== 'button' && !disabled && onSpace(press))}
      {...props}
      onPress={repeatable ? press : unlessDoubleTap(press)}
      style={({ pressed }) => [styles.focusRing, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  // A browser's own ring is black and tight, so it would vanish on a black button.
  focusRing: { outlineColor: colors.link, outlineOffset: 2 },
});
