import { expect, type Locator } from '@playwright/test';

import type { LatLng } from '@/core/geo/lat-lng';

import type { AppDriver } from './app-driver';

interface NamedPosition extends LatLng {
  readonly name: string;
}

/** Imports markers from a CSV file, from the map and back to it. */
export async function importMarkers(
  app: AppDriver,
  markers: readonly NamedPosition[]
): Promise<void> {
  const lines = markers.map(({ name, lat, lng }) => `${name},${lat},${lng}`);
  await openSaved(app);
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressButton('Import');
  await (
    await fileChooser
  ).setFiles({
    name: 'markers.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(['Name,Latitude,Longitude', ...lines].join('\n')),
  });
  await app.pressButton('Add to map');
  await expect(app.getText(/^Imported /)).toBeVisible();
}

export async function openSaved(app: AppDriver, query?: string): Promise<void> {
  await app.pressButton(/^Saved/);
  if (query !== undefined) await app.getField('Search').fill(query);
}

/** Selects every match, once the list shows the section `sectionTitle`. */
export async function selectAll(
  app: AppDriver,
  sectionTitle: string
): Promise<void> {
  await expect(
    app.page.getByRole('heading', { name: sectionTitle, exact: true })
  ).toBeVisible();
  await app.pressButton('Select');
  await app.pressButton('Select all');
}

/** Opens the coverage of all circles, from the map. */
export async function openCoverage(
  app: AppDriver,
  sectionTitle: string
): Promise<void> {
  await openSaved(app);
  await app.selectOption('Circles');
  await selectAll(app, sectionTitle);
  await app.pressButton('Coverage');
}

/** Returns the text that follows `label` in its card or row. */
export function getValue(app: AppDriver, label: string): Locator {
  return app.getText(label).locator('xpath=following-sibling::*[1]');
}

export async function readArea(app: AppDriver, label: string): Promise<number> {
  const text = await getValue(app, label).innerText();
  return parseFloat(text.replaceAll(',', ''));
}
