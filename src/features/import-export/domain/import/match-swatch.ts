import {
  SWATCH_COLORS,
  type SwatchColor,
} from '@/features/map/domain/models/swatch';

const { red, yellow, green, teal, sky, blue, purple, pink, black } =
  SWATCH_COLORS;

const COLORS_BY_NAME = new Map<string, SwatchColor>(
  Object.entries({
    ...SWATCH_COLORS,
    maroon: red,
    crimson: red,
    gold: yellow,
    olive: green,
    turquoise: teal,
    aqua: sky,
    cyan: sky,
    lightblue: sky,
    skyblue: sky,
    navy: blue,
    indigo: purple,
    violet: purple,
    fuchsia: pink,
    magenta: pink,
    gray: black,
    grey: black,
    silver: black,
    white: black,
  })
);
const HEX_PATTERN = /^#?([\da-f]{2})([\da-f]{2})([\da-f]{2})(?:[\da-f]{2})?$/;
const CSS_COLOR_FUNCTION_PATTERN = /^rgba?\((\d+),(\d+),(\d+)[,)]/;
/** A colour whose channels differ by less is a grey. */
const MIN_CHROMA = 32;
/** The distance from no to full brightness, in degrees of hue. */
const BRIGHTNESS_WEIGHT = 60;

/** Returns the swatch nearest to a colour name, hex code or `rgb()` value. */
export function matchSwatch(text: string): SwatchColor | undefined {
  const name = text.toLowerCase().replace(/[\s_-]/g, '');
  const namedColor =
    COLORS_BY_NAME.get(name) ??
    COLORS_BY_NAME.get(name.replace(/^(dark|light)/, ''));
  if (namedColor) return namedColor;
  const channels = parseChannels(name);
  return channels && findNearestSwatch(channels);
}

function parseChannels(text: string): number[] | undefined {
  const hex = text.replace(/^#(.)(.)(.)$/, '$1$1$2$2$3$3');
  const hexChannels = HEX_PATTERN.exec(hex)?.slice(1);
  return (
    hexChannels?.map((channel) => parseInt(channel, 16)) ??
    CSS_COLOR_FUNCTION_PATTERN.exec(text)?.slice(1).map(Number)
  );
}

/** Compares mainly by hue: by RGB distance, dark red is nearest to brown. */
function findNearestSwatch(channels: number[]): SwatchColor {
  const target = convertToHsv(channels);
  if (target.chroma < MIN_CHROMA) return black;
  let nearest: SwatchColor = black;
  let minDistance = Infinity;
  for (const { color, hue, brightness } of CHROMATIC_SWATCHES) {
    const hueDistance = 180 - Math.abs(Math.abs(hue - target.hue) - 180);
    const distance =
      hueDistance +
      BRIGHTNESS_WEIGHT * Math.abs(brightness - target.brightness);
    if (distance < minDistance) [nearest, minDistance] = [color, distance];
  }
  return nearest;
}

function convertToHsv([r = 0, g = 0, b = 0]: number[]) {
  const max = Math.max(r, g, b);
  const angle = Math.atan2(Math.sqrt(3) * (g - b), 2 * r - g - b);
  return {
    hue: (angle * 180) / Math.PI,
    chroma: max - Math.min(r, g, b),
    brightness: max / 255,
  };
}

const CHROMATIC_SWATCHES = Object.values(SWATCH_COLORS)
  .filter((color) => color !== black)
  .map((color) => ({
    color,
    ...convertToHsv(parseChannels(color.toLowerCase()) ?? []),
  }));
