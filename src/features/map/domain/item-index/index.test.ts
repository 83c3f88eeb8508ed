import { buildIndex } from '@test/support/item-arbitraries';
import { buildCircle, buildMarker, LONDON } from '@test/support/item-builders';

import { getDistanceMeters } from '@/core/geo/sphere';

test('compares radii in metres', () => {
  const kilometerCircle = buildCircle({ radiusValue: '1.5', unit: 'km' });
  const mileCircle = buildCircle({ radiusValue: '1', unit: 'mi' });
  const { queries } = buildIndex([mileCircle, kilometerCircle]);
  expect(queries.findSmallestCircleAt(LONDON)).toBe(kilometerCircle);
});

test.each([
  [1, 2],
  [2, 1],
])('breaks a tie between units by zIndex (%i, %i)', (mileZ, footZ) => {
  const { queries } = buildIndex([
    buildCircle({ radiusValue: '3', unit: 'mi', zIndex: mileZ }),
    buildCircle({ radiusValue: '15840', unit: 'ft', zIndex: footZ }),
  ]);
  expect(queries.findSmallestCircleAt(LONDON)?.zIndex).toBe(2);
});

test.each([
  ['the antimeridian', { lat: 0, lng: 179.95 }, { lat: 0, lng: -179.95 }],
  ['a pole', { lat: 89.95, lng: 0 }, { lat: 89.95, lng: 180 }],
])('hits a circle across %s', (_, center, tap) => {
  const circle = buildCircle({
    centerLat: center.lat,
    centerLng: center.lng,
    radiusValue: '12',
  });
  expect(buildIndex([circle]).queries.findSmallestCircleAt(tap)).toBe(circle);
});

test('counts a marker exactly on the edge', () => {
  const marker = buildMarker({ lat: 51.6 });
  const radiusMeters = getDistanceMeters(LONDON, marker);
  const { queries } = buildIndex([marker]);
  expect(queries.countMarkersWithin(LONDON, radiusMeters)).toBe(1);
  expect(queries.countMarkersWithin(LONDON, radiusMeters - 1e-6)).toBe(0);
});

test('keeps the circle list until a circle changes', () => {
  const index = buildIndex([buildCircle()]);
  const circles = index.queries.getCircles();
  index.setItem(buildMarker());
  expect(index.queries.getCircles()).toBe(circles);
  index.setItem(buildCircle());
  expect(index.queries.getCircles()).toHaveLength(2);
});

test('lists a circle as following only while it follows', () => {
  const circle = buildCircle({ followsLocation: true });
  const index = buildIndex([circle, buildCircle()]);
  expect(index.queries.getFollowingCircles()).toEqual([circle]);
  index.setItem({ ...circle, followsLocation: false });
  expect(index.queries.getFollowingCircles()).toEqual([]);
});

test('returns a zIndex above every circle', () => {
  const index = buildIndex([buildCircle({ zIndex: 41 }), buildCircle()]);
  expect(index.queries.getNextZIndex()).toBe(42);
});

test('finds nothing after every item is deleted', () => {
  const markers = Array.from({ length: 500 }, (_, n) =>
    buildMarker({ lng: n / 1e4 })
  );
  const index = buildIndex(markers);
  expect(index.queries.countMarkersWithin(LONDON, 10_000)).toBeGreaterThan(0);
  for (const { id } of markers) index.deleteItem(id);
  expect(index.queries.countMarkersWithin(LONDON, 1e7)).toBe(0);
  expect(index.countItems('marker')).toBe(0);
});
