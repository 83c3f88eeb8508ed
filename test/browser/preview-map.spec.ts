import type { Page } from '@playwright/test';

import type { Point } from '@/core/geo/mercator';

import { expect, test } from './support/fixtures';

const START = { x: 150, y: 300 };
const OFFSET = { x: 40, y: 70 };
const END = { x: START.x + OFFSET.x, y: START.y + OFFSET.y };

test.use({ hasTouch: true });
test.beforeEach(({ app }) => app.open());

async function createTouchSender(page: Page) {
  const session = await page.context().newCDPSession(page);
  return (type: 'touchStart' | 'touchMove' | 'touchEnd', point?: Point) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: point ? [point] : [],
    });
}

function expectPoint(actualPoint: Point, expectedPoint: Point): void {
  expect(actualPoint.x).toBeCloseTo(expectedPoint.x, 0);
  expect(actualPoint.y).toBeCloseTo(expectedPoint.y, 0);
}

test('a mouse pan keeps the map under the pointer', async ({ map }) => {
  const position = await map.getCamera();
  const { x, y } = await map.getScreenPoint(position);
  await map.pan(OFFSET);
  expectPoint(await map.getScreenPoint(position), {
    x: x + OFFSET.x,
    y: y + OFFSET.y,
  });
});

test('a touch pan keeps the map under the finger', async ({ map, page }) => {
  const sendTouch = await createTouchSender(page);
  const position = await map.getCamera();
  await Promise.all([
    sendTouch('touchStart', await map.getScreenPoint(position)),
    sendTouch('touchMove', START),
  ]);
  await sendTouch('touchEnd');
  expectPoint(await map.getScreenPoint(position), START);
});

test('the wheel zooms about the pointer', async ({ map, page }) => {
  const camera = await map.getCamera();
  const { x, y } = await map.getScreenPoint(camera);
  await page.mouse.move(x - 40, y - 60);
  await page.mouse.wheel(0, -300);
  await expect
    .poll(async () => (await map.getCamera()).zoom)
    .toBeCloseTo(camera.zoom + 1);
  expectPoint(await map.getScreenPoint(camera), { x: x + 40, y: y + 60 });
});

test('touch drops a marker, drags it and opens it', async ({
  app,
  map,
  page,
}) => {
  const sendTouch = await createTouchSender(page);
  await sendTouch('touchStart', START);
  await expect(map.markers).toHaveCount(1);
  await sendTouch('touchEnd');

  await sendTouch('touchStart', { ...START, y: START.y - 20 });
  await expect(map.markers).toHaveAttribute('data-lifted', 'true');
  await sendTouch('touchMove', { ...END, y: END.y - 20 });
  await sendTouch('touchEnd');
  await expect(map.markers).toHaveAttribute('data-lifted', 'false');
  const { x, y, width, height } = (await map.markers.boundingBox())!;
  expectPoint({ x: x + width / 2, y: y + height }, END);

  await map.markers.tap();
  await expect(app.getButton('Add circle here')).toBeVisible();
});

test('the keyboard opens a marker', async ({ app, map }) => {
  await map.longPress(START);
  await map.markers.press('Enter');
  await expect(app.getButton('Add circle here')).toBeVisible();
});

test('a circle around a pole is filled up to the pole', async ({
  app,
  map,
}) => {
  await app.addCircle({ radius: '5000', center: { lat: 51.5, lng: -0.12 } });
  const isFilledAt = async (lat: number, lng: number) =>
    map.circles.evaluate(
      (path: SVGPathElement, point) => path.isPointInFill(point),
      await map.getScreenPoint({ lat, lng })
    );
  expect(await isFilledAt(80, 30)).toBe(true);
  expect(await isFilledAt(10, 0)).toBe(true);
  expect(await isFilledAt(0, 0)).toBe(false);
});
