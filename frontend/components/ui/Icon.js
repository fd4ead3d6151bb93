import { StyleSheet, View } from 'react-native';
import { colors, radius, tones } from '../../theme';
import { Glyph } from './Glyph';

export function Icon({ name, size = 20, color = 'ink', style }) {
  return <Glyph aria-hidden name={name} size={size} color={colors[color] ?? color} style={style} />;
}

export function IconCircle({ name, tone = 'neutral', size = 40, style }) {
  const { fill, text } = tones[tone];
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: fill }, style]}>
      <Icon name={name} size={size / 2} color={tone === 'neutral' ? 'ink' : text} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' },
});
