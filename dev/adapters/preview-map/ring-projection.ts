import { type LatLng, normalizeLongitude } from '@/core/geo/lat-lng';
import { getWorldSize, type Point, projectPosition } from '@/core/geo/mercator';
import {
  getCenterPoint,
  type Viewport,
} from '@/features/map/domain/models/viewport';

/** A ring on the unit Mercator square, with `x` continuous past 0 and 1. */
export interface ProjectedRing {
  readonly points: readonly Point[];
  readonly min: Point;
  readonly max: Point;
  /** 1 or -1 if the ring encloses a pole, going east or west; otherwise 0. */
  readonly winding: number;
}

const OFFSCREEN_MARGIN = 8;

export function projectRing(positions: readonly LatLng[]): ProjectedRing {
  const firstLng = positions[0]?.lng ?? 0;
  const min = { x: Infinity, y: Infinity };
  const max = { x: -Infinity, y: -Infinity };
  let lng = firstLng;
  const points = positions.map((position) => {
    lng += normalizeLongitude(position.lng - lng);
    const point = projectPosition({ lat: position.lat, lng }, 1);
    min.x = Math.min(min.x, point.x);
    min.y = Math.min(min.y, point.y);
    max.x = Math.max(max.x, point.x);
    max.y = Math.max(max.y, point.y);
    return point;
  });
  return { points, min, max, winding: Math.round((lng - firstLng) / 360) };
}

/** Returns a function that gives the SVG path of a ring's visible copies. */
export function createRingTracer(
  viewport: Viewport
): (ring: ProjectedRing) => string {
  const { width, height } = viewport.size;
  const scale = getWorldSize(viewport.camera.zoom);
  const center = getCenterPoint(viewport);
  const cameraPoint = projectPosition(viewport.camera, scale);
  const left = cameraPoint.x - center.x;
  const top = cameraPoint.y - center.y;

  /** Drops vertices under 1 dp apart, and runs beyond one screen edge. */
  function traceVertices(points: readonly Point[], copyIndex: number): string {
    let path = '';
    let lastX = Infinity;
    let lastY = Infinity;
    let runOutcode = 0;
    let isRunPending = false;
    for (const point of points) {
      const x = (point.x + copyIndex) * scale - left;
      const y = point.y * scale - top;
      if (Math.abs(x - lastX) + Math.abs(y - lastY) < 1) continue;
      const outcode = getOutcode(x, width) | (getOutcode(y, height) << 2);
      runOutcode &= outcode;
      if (runOutcode === 0) {
        if (isRunPending) path += formatVertex(lastX, lastY);
        path += formatVertex(x, y);
      }
      isRunPending = runOutcode !== 0;
      runOutcode ||= outcode;
      lastX = x;
      lastY = y;
    }
    return isRunPending ? path + formatVertex(lastX, lastY) : path;
  }

  return ({ points, min, max, winding }) => {
    const firstCopy = Math.ceil(left / scale - max.x) - Math.abs(winding);
    const lastCopy =
      Math.floor((left + width) / scale - min.x) + Math.abs(winding);
    const isOffscreen = max.y * scale < top || min.y * scale > top + height;
    if (isOffscreen && winding === 0) return '';
    const copies: string[] = [];
    for (let index = firstCopy; index <= lastCopy; index += 1) {
      copies.push(traceVertices(points, index));
    }
    if (winding === 0) return copies.map((copy) => `M${copy}Z`).join('');

    // Around a pole the copies form one line, closed beyond the screen.
    const poleY = min.y + max.y < 1 ? -top : scale - top;
    const corners = [lastCopy + max.x, firstCopy + min.x].map((x) =>
      formatVertex(x * scale - left, poleY)
    );
    const line = winding > 0 ? copies : copies.reverse();
    return `M${line.join('')}${(winding > 0 ? corners : corners.reverse()).join('')}Z`;
  };
}

function getOutcode(value: number, length: number): number {
  if (value < -OFFSCREEN_MARGIN) return 1;
  return value > length + OFFSCREEN_MARGIN ? 2 : 0;
}

function formatVertex(x: number, y: number): string {
  return `${x.toFixed(1)},${y.toFixed(1)} `;
}
