import { buildCircle } from '@test/support/item-builders';
import { renderApp } from '@test/support/render-app';
import {
  confirmDialog,
  fillField,
  pressButton,
} from '@test/support/user-actions';
import { screen } from 'expo-router/testing-library';

import * as coverageModule from '@/features/item-list/domain/coverage/compute-coverage';
import type { MapItem } from '@/features/map/domain/models/map-item';

import { getRowTitles, openSaved, selectAll } from './saved-support';

async function openCoverage(items?: readonly MapItem[]) {
  const app = await openSaved(items);
  await selectAll();
  await pressButton('Coverage');
  return app;
}

describe('the coverage sheet', () => {
  it('shows the union and the common area', async () => {
    await openCoverage([buildCircle(), buildCircle({ radiusValue: '1' })]);
    expect(screen.getByText('12.566 km²')).toBeVisible();
    expect(screen.getByText('3.142 km²')).toBeVisible();
  });

  it('uses the unit that the circles share', async () => {
    await openCoverage([
      buildCircle({ unit: 'mi' }),
      buildCircle({ unit: 'mi', centerLat: 40 }),
    ]);
    expect(screen.getByText('25.133 mi²')).toBeVisible();
  });

  it('highlights the common area until it closes', async () => {
    const app = await openCoverage();
    expect(app.map.props.highlightedArea).toBeDefined();
    await pressButton('Close');
    expect(app.map.props.highlightedArea).toBeUndefined();
  });

  it('says when no area is common to all', async () => {
    const app = await openCoverage([
      buildCircle(),
      buildCircle({ centerLat: 40 }),
    ]);
    expect(screen.getByText('No place lies in every circle')).toBeVisible();
    expect(app.map.props.highlightedArea).toBeUndefined();
  });

  it('counts and lists the markers that no circle covers', async () => {
    await openCoverage();
    expect(screen.getByText('1 marker not covered')).toBeVisible();
    expect(getRowTitles()).toEqual(['Warehouse']);
  });

  it('counts a marker that is dropped while it is open', async () => {
    const app = await openCoverage();
    await app.longPressMap({ lat: 50, lng: 0 });
    expect(screen.getByText('2 markers not covered')).toBeVisible();
  });

  it('measures again after Undo changes the circles', async () => {
    await openSaved([buildCircle(), buildCircle({ centerLat: 40 })]);
    await selectAll();
    await pressButton('Set radius');
    await fillField('Radius', '1');
    await confirmDialog('Set radius');
    await pressButton('Coverage');
    expect(screen.getByText('6.283 km²')).toBeVisible();
    await pressButton('Undo');
    expect(screen.getByText('25.133 km²')).toBeVisible();
  });

  it('shows progress for a long measurement, which Cancel ends', async () => {
    await openSaved();
    await selectAll();
    const measurement = jest
      .spyOn(coverageModule, 'computeCoverage')
      .mockImplementation((_circles, _markers, options) => {
        options!.onProgress!(0.4);
        return new Promise(() => {});
      });
    await pressButton('Coverage');
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({
      now: 40,
    });
    await pressButton('Cancel');
    expect(measurement.mock.calls[0][2]!.signal!.aborted).toBe(true);
    measurement.mockRestore();
  });

  it('returns to the map when it is opened with no selection', async () => {
    await renderApp({ items: [buildCircle()], url: '/coverage' });
    expect(screen).toHavePathname('/');
  });
});
