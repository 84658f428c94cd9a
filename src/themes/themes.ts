import { DefaultTheme, type Theme, useTheme } from '@react-navigation/native';
import { type Colors, DARK_COLORS, LIGHT_COLORS } from './colors';

function createTheme(isDark: boolean, colors: Colors): Theme {
  return {
    dark: isDark,
    colors: { ...colors, card: colors.background, notification: colors.badge },
    fonts: DefaultTheme.fonts,
  };
}

export const THEMES = {
  dark: createTheme(true, DARK_COLORS),
  light: createTheme(false, LIGHT_COLORS),
};

export function useColors(): Colors {
  return useTheme().colors as Theme['colors'] & Colors;
}
