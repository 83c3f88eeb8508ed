import type { Locator, Page } from '@playwright/test';

import { expect, test } from './support/fixtures';

async function swipe(page: Page, target: Locator, offsetY: number) {
  await target.hover();
  const box = (await target.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(box.x + box.width / 2, box.y + offsetY, { steps: 12 });
  await page.mouse.up();
}

test.beforeEach(({ app }) => app.open({ seed: 'sample' }));

test('pulling a sheet up shows its details', async ({ app, page }) => {
  await app.pressButton('Marker, Purple');

  await swipe(page, app.getText('Purple · inside Delivery zone'), -400);

  await expect(app.getButton('Edit label')).toBeInViewport();
});

test('swiping a sheet down closes it', async ({ app, page }) => {
  await app.pressButton('Marker, Purple');

  await swipe(page, app.getText('Purple · inside Delivery zone'), 280);

  await expect(app.getButton('Add circle')).toBeVisible();
});

test('swiping the editor down asks before it discards typed text', async ({
  app,
  page,
}) => {
  await app.pressButton('Add circle');
  await app.getField('Label').fill('Depot');

  await swipe(page, app.getText('New circle'), 200);

  await expect(app.getText('Discard your changes?')).toBeVisible();
});

test('with reduced motion, a zoom has no frames in between', async ({
  app,
  map,
  page,
}) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.restart();
  const { zoom } = await map.getCamera();
  await map.root.evaluate((root) => {
    const zooms = new Set<number>();
    new MutationObserver(() => {
      zooms.add(JSON.parse(root.dataset.viewport!).camera.zoom);
      document.body.dataset.zooms = [...zooms].join();
    }).observe(root, { attributeFilter: ['data-viewport'] });
  });

  await app.pressButton('Zoom in');

  await expect(page.locator('body')).toHaveAttribute(
    'data-zooms',
    String(zoom + 1)
  );
});
