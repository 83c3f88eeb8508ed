import { useColorScheme } from 'react-native';

import { darkPalette, lightPalette, type Palette } from './palette';
import { typography } from './typography';

const tokens = {
  typography,
  spacing: { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 },
  radii: { small: 8, field: 12, card: 16, control: 18, sheet: 28, full: 999 },
  sizes: {
    hairline: 1,
    border: 2,
    selectedBorder: 3,
    iconSmall: 16,
    icon: 20,
    iconLarge: 24,
    badgeSmall: 32,
    badge: 40,
    badgeLarge: 64,
    swatch: 34,
    touchTarget: 44,
    control: 48,
    button: 54,
    row: 56,
    adBanner: 64,
    /** The strip above the map's bottom padding where Google's logo sits. */
    mapLogo: 32,
    menu: 240,
    sidePanel: 400,
    /** The widest that a full page's content gets. */
    pageContent: 640,
    /** The window width from which sheets become a side panel. */
    tabletBreakpoint: 700,
  },
  opacities: {
    pressed: 0.6,
    disabled: 0.4,
    tint: 0.16,
    highlight: 0.45,
    selectedTint: 0.24,
    blurredLightOverlay: 0.82,
    blurredDarkOverlay: 0.85,
    solidOverlay: 0.96,
  },
  shadows: {
    raised: '0px 1px 3px rgba(20, 22, 28, 0.16)',
    sheet:
      '0px -1px 3px rgba(20, 22, 28, 0.06), 0px -8px 24px rgba(20, 22, 28, 0.1)',
    floating:
      '0px 1px 3px rgba(20, 22, 28, 0.1), 0px 8px 24px rgba(20, 22, 28, 0.12)',
  },
  durations: { fade: 180, pulse: 500, camera: 350 },
  springs: { sheet: { duration: 300, dampingRatio: 1 } },
  blurIntensity: 40,
  /** Caps text scaling in chrome whose size is fixed, such as map labels. */
  maxChromeFontScale: 1.4,
} as const;

export type Theme = typeof tokens & {
  readonly isDark: boolean;
  readonly colors: Palette;
};

export const lightTheme: Theme = {
  ...tokens,
  isDark: false,
  colors: lightPalette,
};
export const darkTheme: Theme = {
  ...tokens,
  isDark: true,
  colors: darkPalette,
};

export function useAppTheme(): Theme {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}
