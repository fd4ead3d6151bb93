import { Children } from 'react';
import { StyleSheet, Text as NativeText } from 'react-native';
import { colors, type } from '../../theme';
import { Announcement } from './Announcement';

// These are large already, so they grow less with the phone's text size.
const LARGE = ['display', 'hero', 'header'];

/**
 * Words in one of the theme's styles.
 * - variant: a name from the theme's `type`
 * - color: a name from its `colors`, or a tone's text colour
 * - heading: lets a screen reader jump to it
 * - aria-live, or role="alert": has a screen reader say it when it appears or changes
 */
export function Text({ variant = 'body', color, center, heading, style, children, ...props }) {
  const isSpoken = props['aria-live'] || props.role === 'alert';
  return (
    <NativeText
      role={heading ? 'heading' : undefined}
      maxFontSizeMultiplier={LARGE.includes(variant) ? 1.5 : 2}
      style={[
        styles.breakable,
        type[variant],
        color && { color: colors[color] ?? color },
        center && { textAlign: 'center' },
        style,
      ]}
      {...props}
    >
      {children}
      {isSpoken && <Announcement words={Children.toArray(children).join('')} />}
    </NativeText>
  );
}

// Lets a browser break a long word, such as an e-mail address, as a phone does.
const styles = StyleSheet.create({ breakable: { minWidth: 0, maxWidth: '100%' } });
