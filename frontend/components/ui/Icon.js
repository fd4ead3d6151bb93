import { Avatar } from 'react-native-paper';
import { colors, tones } from '../../theme';
import { Glyph } from './Glyph';

/** `name` is a MaterialCommunityIcons name, and `color` one of the theme's or any colour. */
export function Icon({ name, size = 20, color = 'ink', style }) {
  return <Glyph aria-hidden name={name} size={size} color={colors[color] ?? color} style={style} />;
}

/** An icon on a disc of one of the theme's tones. */
export function IconCircle({ name, tone = 'neutral', size = 40, style }) {
  const { fill, text } = tones[tone];
  const icon = () => <Icon name={name} size={size / 2} color={tone === 'neutral' ? 'ink' : text} />;
  return (
    <Avatar.Icon icon={icon} size={size} color={text} style={[{ backgroundColor: fill }, style]} />
  );
}
