import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';

export const Glyph = MaterialCommunityIcons;

/** Whether the wait for the icon font is over, one way or the other. */
export function useGlyphsSettled() {
  const [loaded, error] = useFonts(MaterialCommunityIcons.font);
  return loaded || Boolean(error);
}
