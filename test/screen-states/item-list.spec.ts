import type { AppDriver } from '@test/browser/support/app-driver';
import { expect } from '@test/browser/support/fixtures';
import {
  openCoverage,
  openSaved,
  selectAll,
} from '@test/browser/support/saved-driver';

import { defineScreenState } from './define-screen-state';

async function openSampleList(app: AppDriver, query?: string): Promise<void> {
  await app.open({ seed: 'sample' });
  await openSaved(app, query);
}

defineScreenState(
  'saved-empty',
  async ({ app }) => {
    await app.open();
    await openSaved(app);
    await expect(app.getText('Nothing saved yet')).toBeVisible();
  },
  { isMain: true }
);

defineScreenState(
  'saved-list',
  async ({ app }) => {
    await openSampleList(app);
    await expect(app.getText('3 circles')).toBeVisible();
  },
  { isMain: true }
);

defineScreenState('saved-sort-dialog', async ({ app }) => {
  await openSampleList(app);
  await app.pressButton('Sort by: Newest');
});

defineScreenState('saved-by-distance', async ({ app }) => {
  await openSampleList(app);
  await app.pressButton('Sort by: Newest');
  await app.selectOption('Distance');
});

defineScreenState('saved-one-spot', async ({ app, page }) => {
  await page.goto(
    '/saved?entitlement=none&seed=sample&bounds=37.75,-122.17,37.75,-122.17'
  );
  await expect(app.getText('1 marker')).toBeVisible();
});

const SEARCHES = {
  'no-match': ['221B Baker Street', 'No matches'],
  coordinates: ['48°51′30″N 2°17′42″E', 'Go there'],
  swapped: ['151.14, -33.95', "Can't use these coordinates"],
  'short-link': ['https://maps.app.goo.gl/AbCd', "Can't use this link"],
};

for (const [name, [query, expectedText]] of Object.entries(SEARCHES)) {
  defineScreenState(
    `saved-${name}`,
    async ({ app }) => {
      await openSampleList(app, query);
      await expect(app.getText(expectedText)).toBeVisible();
    },
    { isMain: name === 'coordinates' || name === 'swapped' }
  );
}

defineScreenState(
  'saved-selection',
  async ({ app, page }) => {
    await openSampleList(app);
    await app.pressButton('Select');
    await page.getByRole('checkbox', { name: /^Delivery zone/ }).click();
    await page.getByRole('checkbox', { name: /^Walk-in range/ }).click();
  },
  { isMain: true }
);

const DIALOG_BUTTONS = {
  recolor: 'Recolour',
  'set-radius': 'Set radius',
  'draw-circles': 'Draw circles',
  delete: 'Delete',
  export: 'Export',
};

for (const [name, buttonName] of Object.entries(DIALOG_BUTTONS)) {
  defineScreenState(
    `saved-selection-${name}`,
    async ({ app, page }) => {
      await openSampleList(app);
      await selectAll(app, '3 circles');
      await app.pressButton(buttonName);
      await expect(page.getByRole('dialog')).toBeVisible();
    },
    { isMain: name === 'recolor' || name === 'draw-circles' }
  );
}

async function openOverlap(app: AppDriver): Promise<void> {
  await app.open({ seed: 'sample' });
  await app.addCircle({
    radius: '14',
    label: 'Bay zone',
    color: 'Purple',
    center: { lat: 37.7, lng: -122.33 },
  });
  await openSaved(app, 'zone');
  await selectAll(app, '2 circles');
  await app.pressButton('Coverage');
  await expect(app.map.highlightedArea).toBeVisible();
}

defineScreenState('coverage', ({ app }) => openOverlap(app), { isMain: true });

defineScreenState('coverage-expanded', async ({ app }) => {
  await openOverlap(app);
  await app.expandSheet();
});

defineScreenState('coverage-no-common-area', async ({ app }) => {
  await app.open({ seed: 'sample' });
  await openCoverage(app, '3 circles');
  await expect(app.getText('No place lies in every circle')).toBeVisible();
});
