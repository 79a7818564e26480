import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { DefaultTheme as PaperDefaultTheme, type MD3Theme } from 'react-native-paper';

import type { Theme } from './theme';

/** Extends DefaultTheme in both schemes, because importing MD3DarkTheme bundles all of Paper. */
export function createPaperTheme({ isDark, colors }: Theme): MD3Theme {
  return {
    ...PaperDefaultTheme,
    dark: isDark,
    colors: {
      ...PaperDefaultTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      onSurfaceVariant: colors.textSecondary,
      onSurfaceDisabled: colors.textSecondary,
      surfaceDisabled: colors.divider,
      surfaceVariant: colors.divider,
      outline: colors.inputOutline,
      outlineVariant: colors.divider,
      error: colors.error,
      inverseSurface: colors.inverse,
      inverseOnSurface: colors.onInverse,
      inversePrimary: colors.heroAccent,
      backdrop: colors.backdrop,
      elevation: {
        ...PaperDefaultTheme.colors.elevation,
        level1: colors.surface,
        level2: colors.surface,
        level3: colors.surface,
      },
    },
  };
}

export function createNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  return {
    dark: isDark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.divider,
      notification: colors.figure,
    },
  };
}
