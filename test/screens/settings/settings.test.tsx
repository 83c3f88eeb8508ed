import { buildCircle, buildMarker } from '@test/support/item-builders';
import { renderApp } from '@test/support/render-app';
import { readStoredSettings } from '@test/support/stored-settings';
import {
  advanceTime,
  confirmDialog,
  pressButton,
  selectOption,
  toggleSwitch,
} from '@test/support/user-actions';
import { screen } from 'expo-router/testing-library';

import { SNACKBAR_TIMEOUT_MS } from '@/core/notifications/notification-store';
import { SWATCH_COLORS } from '@/features/map/domain/models/swatch';

const DELETE_ALL = 'Delete all circles and markers';

async function renderSettings(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await pressButton('Settings');
  return app;
}

it('gives a new circle the default unit, also after a restart', async () => {
  const app = await renderSettings();

  await selectOption('ft');
  await app.restart();
  await pressButton('Add circle');

  expect(screen.getByRole('radio', { name: 'ft' })).toBeChecked();
});

it('gives only new markers the default colour', async () => {
  const marker = buildMarker({ lat: 51.51 });
  const app = await renderSettings({ items: [marker] });

  await selectOption('Teal');
  await pressButton('Back');
  await app.longPressMap();

  expect(app.map.props.markers.map(({ color }) => color).sort()).toEqual([
    SWATCH_COLORS.teal,
    marker.color,
  ]);
});

it('opens the Paywall from the locked fill switch, and keeps fill on', async () => {
  const app = await renderSettings();
  expect(screen.getByLabelText('Needs Premium')).toBeOnTheScreen();

  await toggleSwitch('Circle fill');

  expect(screen).toHavePathname('/paywall');
  expect((await readStoredSettings(app.storage)).fillEnabled).not.toBe(false);
});

it.each(['active', 'grace'] as const)(
  'keeps fill off across a restart with status %s',
  async (entitlement) => {
    const app = await renderSettings({ entitlement, items: [buildCircle()] });

    await toggleSwitch('Circle fill');
    await app.restart();

    expect(app.map.props.circles[0].fillColor).toMatch(/00$/);
  }
);

it('shows a setting that could not be saved', async () => {
  const app = await renderSettings();
  app.storage.shouldFailWrite = () => true;

  await selectOption('ft');

  expect(
    screen.getByText("Couldn't save. Is your phone full?")
  ).toBeOnTheScreen();
});

it('shows the consent notice and the installed version', async () => {
  await renderSettings();

  expect(screen.getByText(/The free plan shows a banner/)).toBeOnTheScreen();
  expect(screen.getByText('3.2.1')).toBeOnTheScreen();
});

it("shows a package's licence text", async () => {
  await renderSettings();

  await pressButton('Open-source licences');
  await pressButton(/^abort-controller/);

  expect(screen.getByText(/Permission is hereby granted/)).toBeOnTheScreen();
});

describe(DELETE_ALL, () => {
  const items = [buildCircle(), buildCircle(), buildMarker()];

  it('is disabled when nothing is saved', async () => {
    await renderSettings();

    expect(screen.getByRole('button', { name: DELETE_ALL })).toBeDisabled();
  });

  it('gives the counts, and keeps the items on Cancel', async () => {
    const app = await renderSettings({ items });

    await pressButton(DELETE_ALL);
    expect(
      screen.getByText(/^2 circles and 1 marker will be removed/)
    ).toBeOnTheScreen();
    await confirmDialog('Cancel');

    expect(await app.readItems()).toHaveLength(3);
  });

  it('says how long Undo is offered', async () => {
    await renderSettings({ items });

    await pressButton(DELETE_ALL);

    expect(screen.getByText(/undo this for 5 seconds/)).toBeOnTheScreen();
  });

  it('deletes at once, and offers Undo for 5 seconds', async () => {
    const app = await renderSettings({ items });

    await pressButton(DELETE_ALL);
    await confirmDialog('Delete all');
    expect(await app.readItems()).toEqual([]);
    expect(
      screen.getByText('2 circles and 1 marker deleted')
    ).toBeOnTheScreen();

    await advanceTime(SNACKBAR_TIMEOUT_MS + 1000);
    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  it('restores identical records with Undo on the map', async () => {
    const app = await renderSettings({ items });
    await pressButton(DELETE_ALL);
    await confirmDialog('Delete all');

    await pressButton('Back');
    await pressButton('Undo');

    expect(new Set(await app.readItems())).toEqual(new Set(items));
  });
});
