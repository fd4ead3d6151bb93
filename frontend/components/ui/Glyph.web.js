// The same icons without the font loader, which a browser does not need and would wait for.
import font from '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf';
import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json';
import { StyleSheet, Text } from 'react-native';

const FAMILY = 'icons';

document.fonts.add(new FontFace(FAMILY, `url("${font}")`));

export const Glyph = ({ name, size, color, style, ...props }) => (
  <Text {...props} style={[styles.glyph, { fontSize: size, color }, style]}>
    {name in glyphs ? String.fromCodePoint(glyphs[name]) : '?'}
  </Text>
);

export const useGlyphsSettled = () => true;

const styles = StyleSheet.create({
  glyph: { fontFamily: FAMILY, fontWeight: 'normal', fontStyle: 'normal', userSelect: 'none' },
});
