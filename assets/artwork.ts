/**
 * The one vector source of the brand mark and the map pin.
 * `npm run generate:assets` renders every PNG in this directory from it.
 */

/** The pin's size in dp. Its tip is the centre of the bottom edge. */
export const PIN_SIZE = { width: 30, height: 40 } as const;

export const SELECTED_PIN_SCALE = 1.3;

interface MarkOptions {
  readonly color: string;
  /** Transparent when unset. */
  readonly backgroundColor?: string;
  /** The background's corner radius, as a percentage of its width. */
  readonly cornerRadius?: number;
  /** At 1, the ring spans 65% of the width. */
  readonly scale?: number;
}

export const ICON_CORNER_RADIUS = 23;

export function getMarkSvg({
  color,
  backgroundColor = 'none',
  cornerRadius = 0,
  scale = 1,
}: MarkOptions): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
  <rect width="100" height="100" rx="${cornerRadius}" fill="${backgroundColor}"/>
  <g transform="translate(50 50) scale(${scale})" fill="${color}">
    <circle r="30" fill-opacity="0.16" stroke="${color}" stroke-width="5.5"/>
    <path d="M0 0L21.2 -21.2" stroke="${color}" stroke-width="5"/>
    <circle r="8"/>
  </g>
</svg>`;
}

/** The white outline keeps a dark pin visible on imagery and in dark mode. */
export function getPinSvg(color: string): string {
  const outline =
    'M15 38C11 32 3 23.5 3 14.5a12 12 0 0 1 24 0C27 23.5 19 32 15 38Z';
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${PIN_SIZE.width} ${PIN_SIZE.height}" stroke-linejoin="round">
  <path d="${outline}" fill="none" stroke="#14161C" stroke-opacity="0.16" stroke-width="4"/>
  <path d="${outline}" fill="${color}" stroke="#FFFFFF" stroke-width="2"/>
  <circle cx="15" cy="14.5" r="4.5" fill="#FFFFFF"/>
</svg>`;
}
