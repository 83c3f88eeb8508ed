import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
} from 'react-native-paper';

import type { Theme } from './theme';
import { FONT_FAMILIES } from './typography';

/** Derives react-native-paper's theme from the app's tokens. */
export function createPaperTheme({ isDark, colors }: Theme): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    fonts: configureFonts({
      config: {
        fontFamily: FONT_FAMILIES.medium,
        fontWeight: 'normal',
        letterSpacing: 0,
      },
    }),
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      background: colors.background,
      surface: colors.surface,
      surfaceVariant: colors.fill,
      surfaceDisabled: colors.separator,
      onSurface: colors.text,
      onSurfaceVariant: colors.textSecondary,
      onSurfaceDisabled: colors.textSecondary,
      inverseSurface: colors.inverseSurface,
      inverseOnSurface: colors.onInverseSurface,
      inversePrimary: colors.inversePrimary,
      outline: colors.outline,
      error: colors.danger,
      backdrop: colors.scrim,
    },
  };
}
