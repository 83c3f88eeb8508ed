import { expect } from '@test/browser/support/fixtures';

import { defineScreenState } from './define-screen-state';

defineScreenState('map-loading', async ({ page }) => {
  await page.goto('/?entitlement=none&storage=stalled');
  await expect(
    page.getByRole('progressbar', { name: 'Loading' })
  ).toBeVisible();
});

defineScreenState('map-load-failed', async ({ app, page }) => {
  await page.goto('/?entitlement=none&storage=unreadable');
  await expect(app.getButton('Try again')).toBeVisible();
});

defineScreenState('map-empty', ({ app }) => app.open(), { isMain: true });

defineScreenState('map-free', ({ app }) => app.open({ seed: 'sample' }), {
  isMain: true,
});

defineScreenState('map-premium', ({ app }) =>
  app.open({ seed: 'sample', entitlement: 'active' })
);

defineScreenState(
  'map-style-picker',
  async ({ app }) => {
    await app.open({ seed: 'sample' });
    await app.pressButton('Map style');
  },
  { isMain: true }
);

for (const style of ['Satellite', 'Terrain']) {
  defineScreenState(`map-${style.toLowerCase()}`, async ({ app }) => {
    await app.open({ seed: 'sample' });
    await app.addCircle({ radius: '5', color: 'Black' });
    await app.pressButton('Map style');
    await app.selectOption(style);
  });
}

defineScreenState('map-marker-lifted', async ({ app, map }) => {
  await app.open({ seed: 'sample' });
  await map.liftMarker(app.getButton('Marker, Purple'));
});

defineScreenState('map-undo', async ({ app, map }) => {
  await app.open({ seed: 'sample', entitlement: 'active' });
  await map.dragMarker(app.getButton('Marker, Purple'), { x: -30, y: 40 });
  await expect(app.getButton('Undo')).toBeVisible();
});

defineScreenState('map-save-failed', async ({ app, map }) => {
  await app.open({ seed: 'sample', storage: 'full' });
  await map.longPress({ x: 100, y: 560 });
  await expect(
    app.getText('Changes not saved yet. Trying again…')
  ).toBeVisible();
});

defineScreenState('map-clustered', async ({ app, map }) => {
  await app.open({ seed: 'large' });
  await expect(map.clusters.first()).toBeVisible();
});
