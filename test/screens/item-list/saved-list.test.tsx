import { buildCircle, buildMarker, LONDON } from '@test/support/item-builders';
import { renderApp } from '@test/support/render-app';
import {
  confirmDialog,
  fillField,
  pressButton,
  selectOption,
} from '@test/support/user-actions';
import { screen } from 'expo-router/testing-library';

import { getRowTitles, ITEMS, openSaved } from './saved-support';

describe('the Saved list', () => {
  it('offers an import when nothing is saved', async () => {
    const app = await openSaved([]);
    const pickFile = jest.spyOn(app.fileAccess, 'pickFile');
    await pressButton('Import a file');
    expect(pickFile).toHaveBeenCalledTimes(1);
  });

  it('lists circles, then markers, newest first and with counts', async () => {
    await openSaved();
    expect(getRowTitles()).toEqual([
      'Zone 10',
      'Zone 9',
      'Warehouse',
      'Café Luna',
    ]);
    expect(screen.getByRole('heading', { name: '2 circles' })).toBeVisible();
    expect(screen.getByText('2 km · 1 marker inside')).toBeVisible();
  });

  it('searches without case or accents', async () => {
    await openSaved();
    await fillField('Search', 'CAFE');
    expect(getRowTitles()).toEqual(['Café Luna']);
  });

  it('lists everything again after the search is cleared', async () => {
    await openSaved();
    await fillField('Search', 'no such name');
    await pressButton('Clear search');
    expect(getRowTitles()).toHaveLength(4);
  });

  it('filters by kind', async () => {
    await openSaved();
    await selectOption('Markers');
    expect(getRowTitles()).toEqual(['Warehouse', 'Café Luna']);
  });

  it('says when the filter hides every item', async () => {
    await openSaved([buildMarker()]);
    await selectOption('Circles');
    expect(screen.getByText('No circles')).toBeVisible();
  });

  it('sorts by name', async () => {
    await openSaved();
    await pressButton('Sort by: Newest');
    await selectOption('Name');
    expect(getRowTitles()).toEqual([
      'Zone 9',
      'Zone 10',
      'Café Luna',
      'Warehouse',
    ]);
  });

  it('sorts by distance from the map centre', async () => {
    const app = await renderApp({ items: ITEMS });
    await app.panMap({ lat: 51, lng: LONDON.lng });
    await pressButton(/^Saved/);
    await pressButton('Sort by: Newest');
    await selectOption('Distance');
    expect(getRowTitles()).toEqual([
      'Zone 9',
      'Zone 10',
      'Café Luna',
      'Warehouse',
    ]);
    expect(screen.getByText('111 km away')).toBeVisible();
  });

  it('opens a row on the map', async () => {
    const app = await openSaved();
    await pressButton(/^Warehouse, 52/);
    expect(
      screen.getByRole('button', { name: 'Add circle here' })
    ).toBeVisible();
    expect(app.map.cameraMoves.at(-1)).toMatchObject({ lat: 52 });
  });

  it('fits the map to everything with Show all', async () => {
    const app = await openSaved([
      buildCircle({ centerLat: 10, centerLng: 170 }),
      buildMarker({ lat: 10, lng: -160 }),
    ]);
    await pressButton('Show all');
    expect(screen).toHavePathname('/');
    expect(app.map.cameraMoves.at(-1)!.lng).toBeCloseTo(-175, 1);
  });

  it('omits an item that was deleted since the last visit', async () => {
    await openSaved();
    await pressButton(/^Warehouse, 52/);
    await pressButton('Delete');
    await confirmDialog('Delete');
    await pressButton(/^Saved/);
    expect(getRowTitles()).toEqual(['Zone 10', 'Zone 9', 'Café Luna']);
  });

  it('lists only the items in the bounds parameter, until it is cleared', async () => {
    await renderApp({
      items: ITEMS,
      url: '/saved?bounds=51.5,-0.12,51.5,-0.12',
    });
    expect(getRowTitles()).toEqual(['Zone 9', 'Café Luna']);
    await pressButton(/Only the items at this spot/);
    expect(getRowTitles()).toHaveLength(4);
  });

  it('mounts few rows of a long list', async () => {
    await openSaved(
      Array.from({ length: 3000 }, (_, index) =>
        buildMarker({ lat: index / 100 })
      )
    );
    expect(screen.getByText('3,000 markers')).toBeVisible();
    expect(getRowTitles().length).toBeLessThan(50);
  });
});
