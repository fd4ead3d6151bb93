import { Pressable, StyleSheet } from 'react-native';
import { colors } from '../../theme';
import { onSpace } from './keys';
import { useTapGuard } from './tapGuard';

/**
 * Anything that can be tapped: dimmed while pressed, and guarded against stray taps.
 * - label: what a screen reader calls it, if its own text will not do
 * - meaning: what it acts on, such as a ride's id, when that can change under the same label.
 *   Such a control is guarded even when the person's own tap brought it up
 * - repeatable: for a control that is meant to be tapped quickly again, such as zoom
 */
export function Touchable({ label, meaning, repeatable, role = 'button', onPress, ...props }) {
  const { disabled, style } = props;
  // Handlers often take an optional argument, which the press event must not fill.
  const press = () => onPress?.();
  const guard = useTapGuard(press, { label, meaning, repeatable, disabled });
  return (
    <Pressable
      role={role}
      aria-label={label}
      {...(role !== 'button' && !disabled && onSpace(press))}
      {...props}
      {...guard}
      style={({ pressed }) => [styles.focusRing, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  // A browser's own ring is black and tight, so it would vanish on a black button.
  focusRing: { outlineColor: colors.link, outlineOffset: 2 },
});
