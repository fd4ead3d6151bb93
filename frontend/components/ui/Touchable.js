import { Pressable } from 'react-native';

/** Anything that can be tapped: a button to assistive technology, and dimmed while pressed. */
export function Touchable({ label, onPress, style, ...props }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      // Handlers often take an optional argument, which the press event must not fill.
      onPress={() => onPress?.()}
      style={({ pressed }) => [style, pressed && { opacity: 0.6 }]}
      {...props}
    />
  );
}
