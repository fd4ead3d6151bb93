// Paper's Babel plugin does not know this theme as MD3LightTheme, and would bundle all of Paper.
import { DefaultTheme } from 'react-native-paper';
import { colors, tones } from './tokens';

export const paperTheme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.ink,
    onPrimary: colors.onInk,
    primaryContainer: colors.hairline,
    onPrimaryContainer: colors.ink,
    secondary: colors.body,
    secondaryContainer: colors.hairline,
    onSecondaryContainer: colors.ink,
    tertiary: colors.link,
    tertiaryContainer: tones.waiting.fill,
    onTertiaryContainer: tones.waiting.text,
    error: colors.danger,
    background: colors.canvas,
    onBackground: colors.ink,
    surface: colors.card,
    onSurface: colors.ink,
    surfaceVariant: colors.border,
    onSurfaceVariant: colors.muted,
    outline: colors.faint,
    outlineVariant: colors.hairline,
    inverseSurface: colors.ink,
    inverseOnSurface: colors.onInk,
    inversePrimary: colors.onInk,
    backdrop: colors.scrim,
    elevation: Object.fromEntries([0, 1, 2, 3, 4, 5].map((n) => [`level${n}`, colors.card])),
  },
};
