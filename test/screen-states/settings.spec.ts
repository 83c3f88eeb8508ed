import type { AppDriver } from '@test/browser/support/app-driver';
import { expect } from '@test/browser/support/fixtures';

import { defineScreenState } from './define-screen-state';

const DELETE_ALL = 'Delete all circles and markers';
const LICENCES = 'Open-source licences';

async function openSettings(app: AppDriver, entitlement = 'none') {
  await app.open({ seed: 'sample', entitlement });
  await app.pressButton('Settings');
  await expect(app.getButton(DELETE_ALL)).toBeVisible();
}

defineScreenState('settings-free', ({ app }) => openSettings(app), {
  isMain: true,
});

for (const entitlement of ['active', 'grace', 'expired']) {
  defineScreenState(`settings-${entitlement}`, ({ app }) =>
    openSettings(app, entitlement)
  );
}

defineScreenState(
  'settings-delete-all',
  async ({ app }) => {
    await openSettings(app);
    await app.pressButton(DELETE_ALL);
  },
  { isMain: true }
);

defineScreenState('settings-deleted', async ({ app }) => {
  await openSettings(app);
  await app.pressButton(DELETE_ALL);
  await app.confirmDialog('Delete all');
});

defineScreenState(
  'settings-about',
  async ({ app }) => {
    await openSettings(app);
    await app.getButton(LICENCES).scrollIntoViewIfNeeded();
  },
  { isMain: true }
);

defineScreenState(
  'licences',
  async ({ app }) => {
    await openSettings(app);
    await app.pressButton(LICENCES);
  },
  { isMain: true }
);

defineScreenState('licences-text', async ({ app }) => {
  await openSettings(app);
  await app.pressButton(LICENCES);
  await app.pressButton(/^abort-controller/);
});
