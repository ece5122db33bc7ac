import { DefaultTheme, type Theme } from '@react-navigation/native';

import type { Palette } from '../styles/palette';
import type { ColorScheme } from '../types/settings';

export function createNavigationTheme(colorScheme: ColorScheme, palette: Palette): Theme {
  return {
    dark: colorScheme === 'dark',
    fonts: DefaultTheme.fonts,
    colors: {
      primary: palette.accent,
      background: palette.background,
      card: palette.background,
      text: palette.text,
      border: palette.separator,
      notification: palette.danger,
    },
  };
}
