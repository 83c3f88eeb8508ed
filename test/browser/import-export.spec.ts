import { readFile } from 'node:fs/promises';

import type { AppDriver } from './support/app-driver';
import { pickFile } from './support/file-picker';
import { expect, test } from './support/fixtures';

const TABLE = [
  'Our sites',
  'Name;Latitude;Longitude;Radius (km)',
  'Café Zone;48,8583;2,2945;1,5',
  'Kiosk;48,8606;2,3376;',
  'Nowhere;;;',
].join('\r\n');

async function exportFile(app: AppDriver, format: string): Promise<string> {
  await app.pressButton('Export');
  const download = app.page.waitForEvent('download');
  await app.pressButton(format);
  return readFile(await (await download).path(), 'utf8');
}

test('imports a spreadsheet and exports it again', async ({ app, map }) => {
  await app.open();
  await pickFile(app, 'sites.csv', TABLE);
  await expect(app.getText('1 circle and 1 marker')).toBeVisible();
  await expect(app.getText('Row 5')).toBeVisible();

  await app.pressButton('Add to map');
  await expect(map.circles).toHaveAttribute('data-radius-meters', '1500');
  await expect(map.markers).toBeInViewport();
  await app.restart();
  await app.pressButton(/^Saved/);
  const text = await exportFile(app, 'CSV');

  expect(text).toContain('\r\n"Café Zone",48.8583,2.2945,1.5,km,');
  expect(text).toContain('\r\n"Kiosk",48.8606,2.3376,,,');
});

test('adds no duplicate from its own backup', async ({ app }) => {
  await app.open({ seed: 'sample' });
  await app.pressButton(/^Saved/);
  const backup = await exportFile(app, 'Back up everything');
  await app.pressButton('Back');

  await pickFile(app, 'backup.geojson', backup);

  await expect(app.getText('7 already on your map')).toBeVisible();
  await expect(app.getButton('Add to map')).toHaveCount(0);
});
