import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';

/** Presses a handle and moves it at once, leaving the pointer down. */
async function dragHandle(
  page: Page,
  kind: 'center' | 'edge',
  offsetX: number,
  offsetY = 0
) {
  const handle = page.getByTestId(`${kind}-handle`);
  await handle.hover();
  const box = (await handle.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(
    box.x + box.width / 2 + offsetX,
    box.y + box.height / 2 + offsetY,
    { steps: 4 }
  );
}

test.beforeEach(async ({ app, map }) => {
  await app.open();
  await app.addCircle({ radius: '10' });
  await app.tapMap();
  await expect(app.getButton('Edit')).toBeVisible();
  await map.waitUntilIdle();
});

test('the edge handle resizes the circle to a round value, with a live label', async ({
  app,
  map,
  page,
}) => {
  await dragHandle(page, 'edge', 31);

  await expect(app.getText('15 km')).toBeVisible();
  await expect(map.circles).toHaveAttribute('data-radius-meters', '15000');
});

test('a resized circle keeps its radius after a restart', async ({
  app,
  map,
  page,
}) => {
  await dragHandle(page, 'edge', 31);
  await page.mouse.up();

  await app.restart();

  await expect(map.circles).toHaveAttribute('data-radius-meters', '15000');
});

test('Undo reverses a drag of the centre handle', async ({
  app,
  map,
  page,
}) => {
  const expectedLng = (await map.circles.getAttribute('data-lng'))!;
  await dragHandle(page, 'center', -60, -20);
  await page.mouse.up();
  await expect(map.circles).not.toHaveAttribute('data-lng', expectedLng);

  await app.pressButton('Undo');

  await expect(map.circles).toHaveAttribute('data-lng', expectedLng);
});

test('a tap on a handle changes nothing', async ({ app, page }) => {
  await page.getByTestId('center-handle').click();

  await expect(app.getButton('Undo')).toBeHidden();
});
