import type { AppDriver } from '@test/browser/support/app-driver';
import { pickFile } from '@test/browser/support/file-picker';
import { expect } from '@test/browser/support/fixtures';

import { defineScreenState } from './define-screen-state';

const CLEAN_TABLE = `Name,Latitude,Longitude,Radius (km),Colour
Delivery zone,37.79,-122.245,12,red
Campus kiosk,37.865,-122.27,,orange
Airport hotel,37.665,-122.43,,blue
Warehouse,37.575,-122.04,,green`;
const MIXED_TABLE = `${CLEAN_TABLE}
Ferry Building Marketplace and Farmers Market,37.7955,-122.3937,,teal
Pier 39,-122.41,37.8087,,sky
Pop-up stall,,,,`;
const AMBIGUOUS_TABLE = `Trip,Pickup lat,Pickup lon,Dropoff lat,Dropoff lon
Morning run,37.79,-122.245,37.865,-122.27`;
const PLACEMARK =
  '<Placemark><Point><coordinates>1,2</coordinates></Point></Placemark>';

async function openFile(
  app: AppDriver,
  content: string | Buffer,
  expectedText: string
): Promise<void> {
  await app.open();
  await pickFile(app, 'Bay Area sites.csv', content);
  await expect(app.getText(expectedText)).toBeVisible();
}

defineScreenState(
  'import-preview',
  ({ app }) => openFile(app, MIXED_TABLE, '1 circle and 4 markers'),
  { isMain: true }
);

defineScreenState(
  'import-radius',
  async ({ app, page }) => {
    await openFile(app, CLEAN_TABLE, '1 circle and 3 markers');
    await page.getByRole('switch').click();
    await app.getField('Radius').fill('2.5');
  },
  { isMain: true }
);

defineScreenState(
  'import-ambiguous-columns',
  ({ app }) => openFile(app, AMBIGUOUS_TABLE, 'Choose the columns'),
  { isMain: true }
);

defineScreenState('import-column-choice', async ({ app, page }) => {
  await openFile(app, AMBIGUOUS_TABLE, 'Choose the columns');
  await app.pressButton('Latitude column: Choose');
  await page.getByRole('radio', { name: 'Pickup lat' }).click();
  await app.pressButton('Latitude column: Pickup lat');
});

defineScreenState('import-ambiguous-unit', ({ app }) =>
  openFile(app, CLEAN_TABLE.replace(' (km)', ''), 'Choose the radius unit')
);

defineScreenState('import-progress', async ({ app, page }) => {
  await app.open();
  // Drops the timer of one yield, which holds the read part of the way.
  await page.evaluate(() => {
    const { setTimeout } = window;
    window.setTimeout = ((handler: TimerHandler, delayMs?: number) => {
      const bar = document.querySelector('[aria-valuenow]');
      if (delayMs !== 0 || Number(bar?.getAttribute('aria-valuenow')) < 30) {
        return setTimeout(handler, delayMs);
      }
      window.setTimeout = setTimeout;
      document.body.dataset.isHeld = 'true';
      return 0;
    }) as typeof setTimeout;
  });
  await pickFile(app, 'Masts.kml', `<kml>${PLACEMARK.repeat(50_000)}</kml>`);
  await page.locator('[data-is-held]').waitFor();
});

defineScreenState(
  'import-failure',
  ({ app }) =>
    openFile(app, Buffer.from('Café,1,2', 'latin1'), 'Nothing was imported'),
  { isMain: true }
);

defineScreenState('import-done', async ({ app }) => {
  await openFile(app, CLEAN_TABLE, '1 circle and 3 markers');
  await app.pressButton('Add to map');
  await expect(app.getButton('Undo')).toBeVisible();
});

defineScreenState(
  'export',
  async ({ app }) => {
    await app.open({ seed: 'sample' });
    await app.pressButton(/^Saved/);
    await app.pressButton('Export');
    await expect(app.getButton('Back up everything')).toBeVisible();
  },
  { isMain: true }
);
