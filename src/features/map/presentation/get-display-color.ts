import { SWATCH_COLORS, type SwatchColor } from '../domain/models/swatch';

const BLACK_ON_DARK = '#B4BAC7';

/** Returns `color`, except that black is lightened on a dark background. */
export function getDisplayColor(
  color: SwatchColor,
  isDarkBackground: boolean
): string {
  return isDarkBackground && color === SWATCH_COLORS.black
    ? BLACK_ON_DARK
    : color;
}
