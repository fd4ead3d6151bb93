import { DefaultTheme } from '@react-navigation/native';
import { MD3LightTheme } from 'react-native-paper';
import { colors, tones } from './tokens';

export const paperTheme = {
  ...MD3LightTheme,
  colors: {
    ...MD3LightTheme.colors,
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
    outlineVariant: colors.border,
    inverseSurface: colors.ink,
    inverseOnSurface: colors.onInk,
    inversePrimary: colors.onInk,
    backdrop: colors.scrim,
    elevation: Object.fromEntries([0, 1, 2, 3, 4, 5].map((n) => [`level${n}`, colors.card])),
  },
};

export const navigationTheme = {
  ...DefaultTheme,
  colors: {
    primary: colors.ink,
    background: colors.canvas,
    card: colors.card,
    text: colors.ink,
    border: colors.border,
    notification: colors.danger,
  },
};
