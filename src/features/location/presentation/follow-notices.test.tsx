import { buildCircle, LONDON } from '@test/support/item-builders';
import {
  flushPromises,
  startLocationServices,
} from '@test/support/location-harness';

import { WATCH_RETRY_DELAY_MS } from '../domain/position-watch';

const circle = buildCircle({ followsLocation: true });
const items = [circle];

beforeEach(() => jest.useFakeTimers());

it('shows no message while Follow runs on precise location', async () => {
  const app = await startLocationServices({ items });

  expect(app.getNotifications().snackbar).toBeUndefined();
});

it('says once that Follow runs on approximate location', async () => {
  const app = await startLocationServices({ items, mode: 'approximate' });
  expect(app.getNotifications().snackbar?.message.key).toBe(
    'location.follow.approximate'
  );
  app.getNotifications().dismissSnackbar();

  await app.changeAppState('background', 'active');
  app.location.moveTo(LONDON);

  expect(app.getCircle(circle).centerLat).toBe(LONDON.lat);
  expect(app.getNotifications().snackbar).toBeUndefined();
});

it('pauses without a prompt when the permission is gone', async () => {
  const app = await startLocationServices({ items, hasAnsweredPrompt: false });

  expect(app.getNotifications().snackbar?.message.key).toBe(
    'location.follow.paused'
  );
  expect(app.location.getUsage().promptCount).toBe(0);
  expect(app.getCircle(circle)).toEqual(circle);
});

it('resumes when the user allows location from the message', async () => {
  const app = await startLocationServices({ items, hasAnsweredPrompt: false });

  app.getNotifications().snackbar?.action?.onPress();
  await flushPromises();

  expect(app.getWatchCount()).toBe(1);
});

it('resumes when the permission is granted in the system settings', async () => {
  const app = await startLocationServices({ items, mode: 'denied' });

  await app.changeAppState('background');
  app.location.setMode('granted');
  await app.changeAppState('active');

  expect(app.getWatchCount()).toBe(1);
});

it('says once that the position is unavailable, and keeps the circle', async () => {
  const app = await startLocationServices({ items, mode: 'disabled' });
  expect(app.getNotifications().snackbar?.message.key).toBe(
    'location.unavailable'
  );

  await jest.advanceTimersByTimeAsync(3 * WATCH_RETRY_DELAY_MS);

  expect(app.getNotifications().snackbar).toBeUndefined();
  expect(app.getCircle(circle)).toEqual(circle);
});
