import { StyleSheet, View } from 'react-native';
import { Avatar as PaperAvatar } from 'react-native-paper';
import { avatarTones, colors, radius } from '../../theme';

function initialsOf(name) {
  const letters = name.split(/\s+/).flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  return (letters.length > 1 ? letters[0] + letters.at(-1) : (letters[0] ?? '?')).toUpperCase();
}

const toneOf = (name) =>
  avatarTones[
    [...name].reduce((sum, letter) => sum + letter.codePointAt(0), 0) % avatarTones.length
  ];

/** A person's initials on a disc, whose tint follows their `name`. `ringed` draws a line round it. */
export function Avatar({ name, size = 44, ringed }) {
  const { fill, text } = toneOf(name ?? '');
  const disc = (
    <PaperAvatar.Text
      aria-hidden
      label={initialsOf(name ?? '')}
      size={size}
      color={text}
      maxFontSizeMultiplier={1}
      labelStyle={{ fontSize: size * 0.36, lineHeight: size, fontWeight: '800' }}
      style={{ backgroundColor: fill }}
    />
  );
  return ringed ? <View style={styles.ring}>{disc}</View> : disc;
}

const styles = StyleSheet.create({
  ring: { padding: 3, borderRadius: radius.pill, borderWidth: 2, borderColor: colors.ink },
});
