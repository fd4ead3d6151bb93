import { DefaultTheme } from '@react-navigation/native';
import { colors } from '../theme';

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
