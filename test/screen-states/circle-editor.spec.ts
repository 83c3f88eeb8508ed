import type { AppDriver } from '@test/browser/support/app-driver';
import { expect } from '@test/browser/support/fixtures';

import { defineScreenState } from './define-screen-state';

const KEYBOARD_HEIGHT = 336;

async function openEditor(app: AppDriver, entitlement = 'none'): Promise<void> {
  await app.open({ seed: 'sample', entitlement });
  await app.pressButton('Add circle');
  await expect(app.getButton('Save')).toBeVisible();
}

defineScreenState(
  'editor-new',
  async ({ app }) => {
    await openEditor(app);
    await app.fillCircleEditor({ radius: '12', label: 'Delivery zone' });
  },
  { isMain: true }
);

defineScreenState(
  'editor-edit',
  async ({ app }) => {
    await app.open({ seed: 'sample' });
    await app.tapMap({ lat: 37.79, lng: -122.245 });
    await app.pressButton('Edit');
  },
  { isMain: true }
);

defineScreenState('editor-my-location', async ({ app }) => {
  await openEditor(app);
  await app.selectOption('My location');
});

defineScreenState('editor-follow-on', async ({ app, page }) => {
  await openEditor(app, 'active');
  await page.getByRole('switch', { name: 'Follow my location' }).click();
});

const INVALID_RADII = {
  empty: '',
  zero: '0',
  negative: '-2',
  text: 'two',
  'too-large': '9000',
  'too-precise': '1.2345',
};

for (const [name, radius] of Object.entries(INVALID_RADII)) {
  defineScreenState(`editor-radius-${name}`, async ({ app }) => {
    await openEditor(app);
    await app.fillCircleEditor({ radius });
  });
}

defineScreenState('editor-coordinate-errors', async ({ app }) => {
  await openEditor(app);
  await app.fillCircleEditor({ radius: '2', center: { lat: 91, lng: 181 } });
});

defineScreenState('editor-swapped-pair', async ({ app }) => {
  await openEditor(app);
  await app.selectOption('Coordinates');
  await app.getField('Latitude').fill('151.14, -33.95');
});

// A browser shows no keyboard, so the window shrinks by the height of one.
defineScreenState('editor-keyboard-open', async ({ app, page }) => {
  await openEditor(app);
  await app.selectOption('Coordinates');
  await app.getField('Latitude').fill('91');
  await page.setViewportSize({ width: 390, height: 844 - KEYBOARD_HEIGHT });
  await expect(app.getButton('Save')).toBeInViewport();
  await expect(
    app.getText('Latitude must be between −90 and 90.')
  ).toBeInViewport();
});
