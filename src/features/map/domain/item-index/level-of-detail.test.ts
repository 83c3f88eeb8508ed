import { CITY_CENTER, ItemGenerator } from '@dev/adapters/seed-items-generator';
import { buildIndex } from '@test/support/item-arbitraries';
import { buildCircle, buildMarker, LONDON } from '@test/support/item-builders';
import { createViewport, isInBounds } from '@test/support/linear-scan';

import { moveItem } from '../models/item-factory';
import { getPositionAt, getViewportBounds } from '../models/viewport';

const LONDON_VIEWPORT = createViewport(LONDON, 12);
const CITY_VIEWPORT = createViewport(CITY_CENTER, 12);
const PANNED_VIEWPORT = createViewport(
  getPositionAt(CITY_VIEWPORT, { x: 265, y: 512 }),
  12
);

function buildMarkers(count: number, position = LONDON) {
  return Array.from({ length: count }, () => buildMarker(position));
}

function buildCityItems(count: number, radiusKm?: number) {
  const generator = new ItemGenerator(4_000_000);
  return Array.from({ length: count }, () =>
    generator.createItem(generator.getCityPosition(), radiusKm)
  );
}

test('draws a large circle whose centre is off screen', () => {
  const circle = buildCircle({
    centerLat: 10,
    centerLng: 30,
    radiusValue: '6000',
  });
  const { queries } = buildIndex([circle]);
  expect(queries.getVisibleItems(LONDON_VIEWPORT).circles).toEqual([circle]);
});

test('skips a circle whose bounding box is in view but whose area is not', () => {
  const circle = buildCircle({
    centerLat: 50.7,
    centerLng: -1.4,
    radiusValue: '95',
  });
  const { queries } = buildIndex([circle]);
  expect(queries.getVisibleItems(LONDON_VIEWPORT).circles).toEqual([]);
});

test('draws a marker at a pole when the edge of the map is in view', () => {
  const marker = buildMarker({ lat: 90, lng: 0 });
  const viewport = createViewport({ lat: 85, lng: 0 }, 6);
  expect(
    buildIndex([marker]).queries.getVisibleItems(viewport).markers
  ).toEqual([marker]);
});

test('does not cluster 299 markers on screen beside a crowded margin', () => {
  const marginPosition = getPositionAt(LONDON_VIEWPORT, { x: -20, y: 400 });
  const markers = buildMarkers(299);
  const { queries } = buildIndex([
    ...markers,
    ...buildMarkers(50, marginPosition),
  ]);
  expect(queries.getVisibleItems(LONDON_VIEWPORT)).toMatchObject({
    markers,
    clusters: [],
  });
});

test('gives markers on one spot a cluster whose bounds are that spot', () => {
  const { lat, lng } = LONDON;
  const { queries } = buildIndex(buildMarkers(300));
  expect(queries.getVisibleItems(createViewport(LONDON, 21)).clusters).toEqual([
    {
      id: expect.any(String),
      position: LONDON,
      itemCount: 300,
      bounds: { south: lat, west: lng, north: lat, east: lng },
    },
  ]);
});

test('takes the selected marker out of its cluster', () => {
  const selected = buildMarker();
  const { queries } = buildIndex([...buildMarkers(400), selected]);
  expect(queries.getVisibleItems(LONDON_VIEWPORT, selected.id)).toMatchObject({
    markers: [selected],
    clusters: [{ itemCount: 400 }],
  });
});

test('joins a crowd that straddles the antimeridian into one cluster', () => {
  const { queries } = buildIndex([
    ...buildMarkers(200, { lat: 10, lng: 179.99 }),
    ...buildMarkers(200, { lat: 10, lng: -179.99 }),
  ]);
  const { clusters } = queries.getVisibleItems(
    createViewport({ lat: 10, lng: 180 }, 8)
  );
  expect(clusters).toMatchObject([
    { itemCount: 400, bounds: { west: 179.99, east: -179.99 } },
  ]);
});

test('clusters circles only while they are too small to see', () => {
  const { queries } = buildIndex(buildCityItems(2000, 0.2));
  expect(queries.getVisibleItems(createViewport(CITY_CENTER, 4))).toMatchObject(
    {
      circles: [],
      clusters: [{ itemCount: 2000 }],
    }
  );
  expect(
    queries.getVisibleItems(createViewport(CITY_CENTER, 13)).clusters
  ).toEqual([]);
});

test('keeps the largest circles and counts the rest as omitted', () => {
  const largest = buildCircle({ radiusValue: '9' });
  const circles = Array.from({ length: 1200 }, () => buildCircle());
  const visible = buildIndex([...circles, largest]).queries.getVisibleItems(
    LONDON_VIEWPORT
  );
  expect(visible.circles).toHaveLength(1000);
  expect(visible.circles).toContain(largest);
  expect(visible.omittedCircleCount).toBe(201);
});

test('keeps the clusters on screen unchanged by a pan', () => {
  const { queries } = buildIndex(buildCityItems(20_000));
  const screenBounds = getViewportBounds(PANNED_VIEWPORT, 0);
  const [before, after] = [CITY_VIEWPORT, PANNED_VIEWPORT].map((viewport) =>
    queries
      .getVisibleItems(viewport)
      .clusters.filter(({ position }) =>
        isInBounds(buildMarker(position), screenBounds)
      )
  );
  expect(after?.length).toBeGreaterThan(10);
  expect(after).toEqual(before);
});

test('keeps most sampled circles mounted during a pan', () => {
  const { queries } = buildIndex(buildCityItems(20_000, 1));
  const before = new Set(queries.getVisibleItems(CITY_VIEWPORT).circles);
  const after = queries.getVisibleItems(PANNED_VIEWPORT).circles;
  expect(after.filter((circle) => before.has(circle)).length).toBeGreaterThan(
    750
  );
});

test('keeps the order of markers when one moves', () => {
  const markers = buildCityItems(100);
  const index = buildIndex(markers);
  const viewport = createViewport(CITY_CENTER, 9);
  index.setItem(moveItem(markers[50]!, CITY_CENTER));
  const actualIds = index.queries
    .getVisibleItems(viewport)
    .markers.map(({ id }) => id);
  expect(actualIds).toEqual(markers.map(({ id }) => id));
});
