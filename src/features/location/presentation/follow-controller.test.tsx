import { DEFAULT_SIMULATED_POSITION } from '@dev/adapters/simulated-location';
import { buildCircle, LONDON } from '@test/support/item-builders';
import {
  flushPromises,
  startLocationServices,
} from '@test/support/location-harness';
import { readStoredItems } from '@test/support/stored-items';

import { getDestination } from '@/core/geo/sphere';
import { moveItem } from '@/features/map/domain/models/item-factory';
import { getItemPosition } from '@/features/map/domain/models/map-item';

import { FOLLOW_SAVE_INTERVAL_MS } from './follow-controller';

const circle = buildCircle({ followsLocation: true });
const getPositionNorth = (meters: number) => getDestination(LONDON, meters, 0);
const startFollowing = (items = [circle]) =>
  startLocationServices({ items, position: LONDON });

beforeEach(() => jest.useFakeTimers());

it('opens no watch while no circle follows', async () => {
  const { getWatchCount } = await startFollowing([buildCircle()]);

  expect(getWatchCount()).toBe(0);
});

it('resumes at launch without a prompt', async () => {
  const app = await startLocationServices({ items: [circle] });

  expect(getItemPosition(app.getCircle(circle))).toEqual(
    DEFAULT_SIMULATED_POSITION
  );
  expect(app.location.getUsage().promptCount).toBe(0);
});

it('moves every following circle with one watch', async () => {
  const circles = [circle, buildCircle({ followsLocation: true })];
  const app = await startFollowing(circles);

  app.location.moveTo(getPositionNorth(500));

  expect(circles.map(app.getCircle).map(getItemPosition)).toEqual([
    getPositionNorth(500),
    getPositionNorth(500),
  ]);
  expect(app.getWatchCount()).toBe(1);
});

it('keeps the identity of a circle that does not follow', async () => {
  const fixedCircle = buildCircle();
  const app = await startFollowing([circle, fixedCircle]);
  const expectedCircle = app.getCircle(fixedCircle);

  app.location.moveTo(getPositionNorth(500));

  expect(app.getCircle(fixedCircle)).toBe(expectedCircle);
});

it('moves a circle that starts to follow before the device moves', async () => {
  const app = await startFollowing();
  const newCircle = buildCircle({ followsLocation: true, centerLat: 0 });

  await app.itemStore.getState().applyChange({ savedItems: [newCircle] });

  expect(getItemPosition(app.getCircle(newCircle))).toEqual(LONDON);
});

it('saves once in each interval, with the latest position', async () => {
  const app = await startFollowing();
  const setItem = jest.spyOn(app.storage, 'setItem');
  const writeCounts = [];

  for (let step = 1; step <= 10; step += 1) {
    app.location.moveTo(getPositionNorth(step * 20));
    await jest.advanceTimersByTimeAsync(FOLLOW_SAVE_INTERVAL_MS / 5);
    writeCounts.push(setItem.mock.calls.length);
  }

  expect(writeCounts).toEqual([0, 0, 0, 0, 1, 1, 1, 1, 1, 2]);
  expect((await readStoredItems(app.storage)).map(getItemPosition)).toEqual([
    getPositionNorth(200),
  ]);
});

it('saves at once on going to the background', async () => {
  const app = await startFollowing();
  app.location.moveTo(getPositionNorth(500));

  await app.changeAppState('inactive', 'background');

  expect((await readStoredItems(app.storage)).map(getItemPosition)).toEqual([
    getPositionNorth(500),
  ]);
});

it('pauses in the background and resumes on return', async () => {
  const app = await startFollowing();

  await app.changeAppState('background');
  app.location.moveTo(getPositionNorth(500));
  expect(app.getWatchCount()).toBe(0);
  expect(getItemPosition(app.getCircle(circle))).toEqual(LONDON);

  await app.changeAppState('active');
  expect(getItemPosition(app.getCircle(circle))).toEqual(getPositionNorth(500));
});

it('keeps its one watch while the app is inactive', async () => {
  const app = await startFollowing();

  await app.changeAppState('inactive');
  expect(app.getWatchCount()).toBe(1);
  await app.changeAppState('active');
  expect(app.getWatchCount()).toBe(1);
});

it('leaves one watch after rapid changes of the app state', async () => {
  const app = await startFollowing();

  await app.changeAppState('background', 'active', 'background', 'active');

  expect(app.getWatchCount()).toBe(1);
});

it('removes the watch when the last circle is moved manually', async () => {
  const app = await startFollowing();
  const movedCircle = moveItem(circle, { lat: 10, lng: 20 });

  await app.itemStore.getState().applyChange({ savedItems: [movedCircle] });
  app.location.moveTo(getPositionNorth(500));

  expect(app.getWatchCount()).toBe(0);
  expect(app.getCircle(circle)).toEqual(movedCircle);
});

it('does not store a circle that is deleted with a staged position', async () => {
  const app = await startFollowing();
  app.location.moveTo(getPositionNorth(500));

  await app.itemStore.getState().applyChange({ deletedIds: [circle.id] });
  await jest.advanceTimersByTimeAsync(FOLLOW_SAVE_INTERVAL_MS);

  expect(await readStoredItems(app.storage)).toEqual([]);
});

it('removes the watch when the services stop', async () => {
  const app = await startFollowing();

  app.stopServices();
  await flushPromises();

  expect(app.getWatchCount()).toBe(0);
});
