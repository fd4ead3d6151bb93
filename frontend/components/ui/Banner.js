import { StyleSheet, View } from 'react-native';
import { radius, size, space, tones } from '../../theme';
import { Announcement } from './Announcement';
import { Icon } from './Icon';
import { Stack } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ICONS = {
  done: 'check-circle',
  good: 'check-circle',
  warning: 'alert',
  bad: 'alert-circle',
};

/**
 * A tinted notice within a screen, with a `title`, a `message` or both.
 * - tone: one of the theme's, which also picks the icon unless `icon` does. A bad one is read out
 * - onPress: makes it a way to the fix
 */
export function Banner({ tone = 'waiting', icon, title, message, onPress, style }) {
  const { fill, text } = tones[tone];
  const Frame = onPress ? Touchable : View;
  return (
    <Frame
      {...(onPress ? { onPress } : tone === 'bad' && { role: 'alert' })}
      style={[styles.banner, { backgroundColor: fill }, style]}
    >
      <Icon name={icon ?? ICONS[tone] ?? 'information'} color={text} style={styles.icon} />
      <Stack grow gap={2}>
        {title && (
          <Text variant="row" color={text}>
            {title}
          </Text>
        )}
        {message && <Text color={text}>{message}</Text>}
      </Stack>
      {onPress && <Icon name="chevron-right" color={text} />}
      {tone === 'bad' && <Announcement words={[title, message].filter(Boolean).join('. ')} />}
    </Frame>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: space.card,
    borderRadius: radius.card,
  },
  icon: { alignSelf: 'flex-start' },
});
