export const SWATCH_COLORS = {
  red: '#E5484D',
  orange: '#F76B15',
  yellow: '#F5B800',
  lime: '#7CB518',
  green: '#23A26D',
  teal: '#0FA3A3',
  sky: '#22A7F0',
  blue: '#2563EB',
  purple: '#8E4EC6',
  pink: '#E93D94',
  brown: '#9A6840',
  black: '#2B303B',
} as const;

export type SwatchName = keyof typeof SWATCH_COLORS;

export type SwatchColor = (typeof SWATCH_COLORS)[SwatchName];

/** The swatch names in the order of the colour picker. */
export const SWATCH_NAMES = Object.keys(SWATCH_COLORS).filter(
  (name): name is SwatchName => name in SWATCH_COLORS
);

export const DEFAULT_CIRCLE_COLOR = SWATCH_COLORS.red;

const COLOR_SET = new Set<unknown>(Object.values(SWATCH_COLORS));

export function isSwatchColor(value: unknown): value is SwatchColor {
  return COLOR_SET.has(value);
}

export function getSwatchName(color: SwatchColor): SwatchName {
  return SWATCH_NAMES.find((name) => SWATCH_COLORS[name] === color) ?? 'red';
}
