/** Converts `#RRGGBB` and an `opacity` from 0 to 1 to `#RRGGBBAA`. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255).toString(16);
  return hexColor + alpha.padStart(2, '0').toUpperCase();
}
