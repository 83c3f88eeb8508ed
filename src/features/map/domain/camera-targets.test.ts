import { buildCircle, buildMarker, LONDON } from '@test/support/item-builders';
import fc from 'fast-check';

import { getCircleOutline } from '@/core/geo/circle-outline';

import {
  chainTargets,
  createBoundsTarget,
  createItemTarget,
  createRevealTarget,
  createZoomTarget,
} from './camera-targets';
import {
  applyLayout,
  getPositionAt,
  getScreenPoint,
  isPointUncovered,
  MAX_ZOOM,
} from './models/viewport';

const VIEWPORT = {
  camera: { ...LONDON, zoom: 11 },
  size: { width: 390, height: 844 },
  padding: { top: 47, right: 0, bottom: 360, left: 0 },
};

test('keeps the zoom for a circle that already fits', () => {
  expect(createItemTarget(buildCircle())(VIEWPORT)).toEqual(VIEWPORT.camera);
});

test('brings the whole of a circle into the uncovered area', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -60, max: 60 }),
      fc.integer({ min: -180, max: 180 }),
      fc.integer({ min: 10, max: 1_000_000 }),
      (lat, lng, meters) => {
        const circle = buildCircle({
          centerLat: lat,
          centerLng: lng,
          radiusValue: String(meters / 1000),
        });
        const viewport = {
          ...VIEWPORT,
          camera: createItemTarget(circle)(VIEWPORT)!,
        };
        return getCircleOutline({ lat, lng }, meters, 16).every((position) =>
          isPointUncovered(viewport, getScreenPoint(viewport, position))
        );
      }
    ),
    { seed: 1 }
  );
});

test('centres bounds that cross the antimeridian on it', () => {
  const camera = createBoundsTarget({
    south: -1,
    west: 179,
    north: 1,
    east: -179,
  })(VIEWPORT)!;
  expect(Math.abs(camera.lng)).toBeCloseTo(180);
});

test('leaves the map still when the tapped item is uncovered', () => {
  expect(createRevealTarget(buildMarker(), LONDON)(VIEWPORT)).toBeUndefined();
});

test('pans a tapped marker out from under the sheet', () => {
  const marker = buildMarker(getPositionAt(VIEWPORT, { x: 195, y: 700 }));
  const viewport = {
    ...VIEWPORT,
    camera: createRevealTarget(marker, marker)(VIEWPORT)!,
  };
  expect(isPointUncovered(viewport, getScreenPoint(viewport, marker))).toBe(
    true
  );
});

test('does not zoom out for a tapped circle that is larger than the screen', () => {
  expect(
    createRevealTarget(buildCircle({ radiusValue: '500' }), LONDON)(VIEWPORT)
  ).toBeUndefined();
});

test('a chained target starts from the camera of the first', () => {
  expect(
    chainTargets(createZoomTarget(1), createZoomTarget(2))(VIEWPORT)?.zoom
  ).toBe(14);
});

test('does not zoom past the maximum', () => {
  expect(createZoomTarget(50)(VIEWPORT)?.zoom).toBe(MAX_ZOOM);
});

test('a change of padding leaves a position at its screen point', () => {
  const viewport = applyLayout(VIEWPORT, {
    size: VIEWPORT.size,
    padding: { ...VIEWPORT.padding, bottom: 98 },
  });
  expect(getScreenPoint(viewport, LONDON).y).toBeCloseTo(
    getScreenPoint(VIEWPORT, LONDON).y
  );
});
