import { buildCircle, LONDON } from '@test/support/item-builders';
import { renderApp } from '@test/support/render-app';
import {
  advanceTime,
  confirmDialog,
  fillField,
  pressButton,
  runAction,
  selectOption,
  toggleSwitch,
} from '@test/support/user-actions';
import { screen } from 'expo-router/testing-library';

import { getDestination } from '@/core/geo/sphere';
import { FOLLOW_SAVE_INTERVAL_MS } from '@/features/location/presentation/follow-controller';

const BADGE = 'Following your location';
const NEXT_POSITION = getDestination(LONDON, 500, 90);
const circle = buildCircle({ followsLocation: true });

function renderFollowing(options: Parameters<typeof renderApp>[0] = {}) {
  return renderApp({
    items: [circle],
    entitlement: 'active',
    location: { hasAnsweredPrompt: true },
    ...options,
  });
}

async function editCircle(makeChanges: () => Promise<void>) {
  await pressButton('Edit');
  await makeChanges();
  await pressButton('Save');
}

it('shows the badge and the moving centre in the Circle Sheet', async () => {
  const app = await renderFollowing();
  await app.tapMap();

  await runAction(() => app.location.moveTo({ lat: 51.51, lng: -0.13 }));

  expect(screen.getByText(BADGE)).toBeOnTheScreen();
  expect(screen.getByText('51.510000, -0.130000')).toBeOnTheScreen();
});

it('redraws only the following circle', async () => {
  const fixedCircle = buildCircle({ radiusValue: '3' });
  const app = await renderFollowing({ items: [circle, fixedCircle] });
  const previousOverlays = app.map.props.circles;

  await runAction(() => app.location.moveTo(NEXT_POSITION));

  expect(
    app.map.props.circles.filter(
      (overlay) => !previousOverlays.includes(overlay)
    )
  ).toMatchObject([{ id: circle.id }]);
});

it('resumes after a restart', async () => {
  const app = await renderFollowing();

  await app.restart();
  await runAction(() => app.location.moveTo(NEXT_POSITION));

  expect(app.map.props.circles).toMatchObject([{ center: NEXT_POSITION }]);
  expect(app.location.getUsage().activeWatchCount).toBe(1);
});

it.each([
  ['Move here', () => pressButton('Move here')],
  ['Move to my location', () => pressButton('Move to my location')],
  ['the Map centre option', () => editCircle(() => selectOption('Map centre'))],
  [
    'the Follow switch',
    () => editCircle(() => toggleSwitch('Follow my location')),
  ],
  [
    'a typed latitude',
    () =>
      editCircle(async () => {
        await selectOption('Coordinates');
        await fillField('Latitude', '51.49');
      }),
  ],
])('is turned off by %s', async (_name, changeCenter) => {
  const app = await renderFollowing();
  await app.tapMap();

  await changeCenter();
  const expectedItems = await app.readItems();
  await runAction(() => app.location.moveTo(NEXT_POSITION));
  await advanceTime(FOLLOW_SAVE_INTERVAL_MS);

  expect(expectedItems).toMatchObject([{ followsLocation: false }]);
  expect(await app.readItems()).toEqual(expectedItems);
  expect(app.location.getUsage().activeWatchCount).toBe(0);
  expect(screen.queryByText(BADGE)).toBeNull();
});

it('stays on, at the latest position, after an edit of the radius', async () => {
  const app = await renderFollowing();
  await app.tapMap();

  await editCircle(async () => {
    await fillField('Radius', '5');
    await runAction(() => app.location.moveTo(NEXT_POSITION));
  });

  expect(app.map.props.circles).toMatchObject([
    { center: NEXT_POSITION, radiusMeters: 5000 },
  ]);
  expect(await app.readItems()).toMatchObject([{ followsLocation: true }]);
});

it('leaves the circle at the latest position when it is switched off', async () => {
  const app = await renderFollowing();
  await app.tapMap();

  await editCircle(async () => {
    await runAction(() => app.location.moveTo(NEXT_POSITION));
    await toggleSwitch('Follow my location');
  });

  expect(app.map.props.circles).toMatchObject([{ center: NEXT_POSITION }]);
});

it('disables Save until the first position arrives', async () => {
  await renderApp({ entitlement: 'active', location: { mode: 'pending' } });
  await pressButton('Add circle');

  await toggleSwitch('Follow my location');

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('resumes when its deletion is undone', async () => {
  const app = await renderFollowing();
  await app.tapMap();
  await pressButton('Delete');
  await confirmDialog('Delete');
  await runAction(() => app.location.moveTo(NEXT_POSITION));

  await pressButton('Undo');

  expect(app.map.props.circles).toMatchObject([{ center: NEXT_POSITION }]);
});

it('tells the user when it runs on approximate location', async () => {
  const app = await renderApp({
    entitlement: 'active',
    location: { mode: 'approximate' },
  });
  await pressButton('Add circle');
  await toggleSwitch('Follow my location');
  await pressButton('Save');

  expect(screen.getByText('Following approximate location')).toBeOnTheScreen();
  await pressButton('Change');
  expect(app.location.getUsage().settingsOpenCount).toBe(1);
});

it('offers the prompt at a launch without permission', async () => {
  const app = await renderFollowing({ location: { position: NEXT_POSITION } });
  expect(app.location.getUsage().promptCount).toBe(0);

  await pressButton('Allow');

  expect(app.map.props.circles).toMatchObject([{ center: NEXT_POSITION }]);
});

it('stops when premium lapses while the app is open', async () => {
  const app = await renderFollowing();
  await app.tapMap();

  await app.setAppState('background');
  app.subscription.server.setStatus('expired');
  await app.setAppState('active');
  await runAction(() => app.location.moveTo(NEXT_POSITION));

  expect(screen.queryByText(BADGE)).toBeNull();
  expect(screen.getByText(/1 circle has stopped following/)).toBeOnTheScreen();
  expect(app.map.props.circles).toMatchObject([{ center: LONDON }]);
});

it('continues for a subscriber whose refresh has no outcome yet', async () => {
  const app = await renderFollowing();

  app.subscription.server.faults.set('/entitlement/refresh', 'stalled');
  await app.restart();
  await runAction(() => app.location.moveTo(NEXT_POSITION));

  expect(app.map.props.circles).toMatchObject([{ center: NEXT_POSITION }]);
});
