import { darkPalette } from '@/core/theme/palette';

import { SWATCH_COLORS, type SwatchColor } from '../domain/models/swatch';

/** Returns `color`, except that black is lightened on a dark background. */
export function getDisplayColor(
  color: SwatchColor,
  isDarkBackground: boolean
): string {
  return isDarkBackground && color === SWATCH_COLORS.black
    ? darkPalette.lightenedBlack
    : color;
}
