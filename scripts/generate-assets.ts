/** Renders the icons, splash images and pins in assets/ from artwork.ts. */
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import {
  getMarkSvg,
  getPinSvg,
  PIN_SIZE,
  SELECTED_PIN_SCALE,
} from '@assets/artwork';
import { Resvg } from '@resvg/resvg-js';

import { darkPalette, lightPalette } from '@/core/theme/palette';
import { SWATCH_COLORS } from '@/features/map/domain/models/swatch';

const ASSET_DIRECTORY = path.join(__dirname, '..', 'assets');
const ICON_WIDTH = 1024;
// A launcher shows the central 72 dp of an adaptive icon's 108 dp.
const ADAPTIVE_ICON_SCALE = 72 / 108;
const DENSITY_SUFFIXES = ['', '@2x', '@3x'];

function writePng(fileName: string, svg: string, width: number): void {
  const filePath = path.join(ASSET_DIRECTORY, `${fileName}.png`);
  const image = new Resvg(svg, {
    fitTo: { mode: 'width', value: width },
    font: { loadSystemFonts: false },
  }).render();
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, image.asPng());
}

const { primary, onPrimary } = lightPalette;
const ICONS = {
  icon: { color: onPrimary, backgroundColor: primary },
  // Android reads only the alpha channel when it uses this as the themed icon.
  'adaptive-icon': { color: onPrimary, scale: ADAPTIVE_ICON_SCALE },
  'splash-light': { color: primary },
  'splash-dark': { color: darkPalette.primary },
};

for (const [name, options] of Object.entries(ICONS)) {
  writePng(`icons/${name}`, getMarkSvg(options), ICON_WIDTH);
}

for (const [name, color] of Object.entries(SWATCH_COLORS)) {
  DENSITY_SUFFIXES.forEach((suffix, index) => {
    const width = PIN_SIZE.width * (index + 1);
    const selectedWidth = Math.round(width * SELECTED_PIN_SCALE);
    writePng(`pins/${name}${suffix}`, getPinSvg(color), width);
    writePng(`pins/${name}-selected${suffix}`, getPinSvg(color), selectedWidth);
  });
}
