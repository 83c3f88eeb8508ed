import { memo, type ReactNode } from 'react';

import type { Point } from '@/core/geo/mercator';
import { useAppTheme } from '@/core/theme/theme';
import { FONT_FAMILIES } from '@/core/theme/typography';
import {
  getScreenPoint,
  getViewportBounds,
  type MapStyle,
  type Viewport,
} from '@/features/map/domain/models/viewport';

import { type City, LARGE_CITIES, SMALL_CITIES } from './cities';
import { LAND_RINGS } from './land';
import { createRingTracer } from './ring-projection';

const IMAGERY = { water: '#0F2B40', land: '#3E4C34', label: '#F2F3F7' };
const LIGHT_COLORS = {
  normal: { water: '#C9E2F2', land: '#F5F3EE', label: '#5F6673' },
  satellite: IMAGERY,
  terrain: { water: '#B3D6EA', land: '#DDE8CB', label: '#4D5A47' },
};
const DARK_COLORS = {
  normal: { water: '#0E1A2B', land: '#242A35', label: '#A3AAB8' },
  satellite: IMAGERY,
  terrain: { water: '#0E1A2B', land: '#24332B', label: '#A9B8AB' },
};

const SMALL_CITY_MIN_ZOOM = 6;
const LABEL_SPACING = { x: 92, y: 26 };

interface BasemapProps {
  readonly viewport: Viewport;
  readonly mapStyle: MapStyle;
}

export const Basemap = memo(function Basemap({
  viewport,
  mapStyle,
}: BasemapProps): ReactNode {
  const colors = (useAppTheme().isDark ? DARK_COLORS : LIGHT_COLORS)[mapStyle];
  const { width, height } = viewport.size;

  function drawBasemap(canvas: HTMLCanvasElement | null): void {
    const context = canvas?.getContext('2d');
    if (!context) return;
    context.reset();
    context.scale(devicePixelRatio, devicePixelRatio);
    context.fillStyle = colors.water;
    context.fillRect(0, 0, width, height);
    context.fillStyle = colors.land;
    const landPath = LAND_RINGS.map(createRingTracer(viewport)).join('');
    context.fill(new Path2D(landPath), 'evenodd');

    context.strokeStyle = `${colors.label}14`;
    context.stroke(new Path2D(getGraticulePath(viewport)));

    context.textAlign = 'center';
    context.lineJoin = 'round';
    context.lineWidth = 2.5;
    context.strokeStyle = colors.land;
    context.fillStyle = colors.label;
    for (const { city, x, y } of layOutLabels(viewport)) {
      context.font = LARGE_CITIES.includes(city)
        ? `13px ${FONT_FAMILIES.semibold}, sans-serif`
        : `11px ${FONT_FAMILIES.medium}, sans-serif`;
      context.strokeText(city[0], x, y);
      context.fillText(city[0], x, y);
    }
  }

  return (
    <canvas
      ref={drawBasemap}
      aria-hidden
      width={Math.round(width * devicePixelRatio)}
      height={Math.round(height * devicePixelRatio)}
      style={{ position: 'absolute', width, height }}
    />
  );
});

function getGraticulePath(viewport: Viewport): string {
  const { width, height } = viewport.size;
  const { south, west, north, east } = getViewportBounds(viewport, 0);
  const step = 45 / 2 ** Math.floor(viewport.camera.zoom);
  const listMultiples = (min: number, max: number): number[] =>
    Array.from(
      { length: Math.ceil((max - min) / step) },
      (_, index) => (Math.ceil(min / step) + index) * step
    );
  const meridians = listMultiples(west, east < west ? east + 360 : east).map(
    (lng) => `M${getScreenPoint(viewport, { lat: 0, lng }).x},0v${height}`
  );
  const parallels = listMultiples(south, north).map(
    (lat) => `M0,${getScreenPoint(viewport, { lat, lng: 0 }).y}h${width}`
  );
  return [...meridians, ...parallels].join('');
}

function layOutLabels(viewport: Viewport): (Point & { city: City })[] {
  const cities =
    viewport.camera.zoom < SMALL_CITY_MIN_ZOOM
      ? LARGE_CITIES
      : [...LARGE_CITIES, ...SMALL_CITIES];
  const labels: (Point & { city: City })[] = [];
  for (const city of cities) {
    const { x, y } = getScreenPoint(viewport, { lat: city[1], lng: city[2] });
    const isOverlapping = labels.some(
      (label) =>
        Math.abs(label.x - x) < LABEL_SPACING.x &&
        Math.abs(label.y - y) < LABEL_SPACING.y
    );
    if (!isOverlapping) labels.push({ city, x, y });
  }
  return labels;
}
