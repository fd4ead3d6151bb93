import { StyleSheet, View } from 'react-native';
import { avatarTones, colors, radius } from '../../theme';
import { Text } from './Text';

function initialsOf(name) {
  const letters = name.split(/\s+/).flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  return (letters.length > 1 ? letters[0] + letters.at(-1) : (letters[0] ?? '?')).toUpperCase();
}

const toneOf = (name) =>
  avatarTones[
    [...name].reduce((sum, letter) => sum + letter.codePointAt(0), 0) % avatarTones.length
  ];

export function Avatar({ name, size = 44, ringed }) {
  const { fill, text } = toneOf(name ?? '');
  const disc = (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor: fill }]}>
      <Text
        variant="hero"
        color={text}
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {initialsOf(name ?? '')}
      </Text>
    </View>
  );
  return ringed ? <View style={styles.ring}>{disc}</View> : disc;
}

const styles = StyleSheet.create({
  disc: { borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' },
  ring: { padding: 3, borderRadius: radius.pill, borderWidth: 2, borderColor: colors.ink },
});
