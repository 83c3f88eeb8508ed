import { expect, type Locator, type Page } from '@playwright/test';

import type { LatLng } from '@/core/geo/lat-lng';

import type { AppDriver } from './app-driver';

export function moveSimulatedPosition(page: Page, position: LatLng) {
  return page.evaluate((detail) => {
    window.dispatchEvent(
      new CustomEvent('simulated-location:move', { detail })
    );
  }, position);
}

/** Adds a circle that follows the simulated position. It needs premium. */
export async function addFollowingCircle(app: AppDriver, radius = '2') {
  const followSwitch = app.page.getByRole('switch', {
    name: 'Follow my location',
  });
  await app.pressButton('Add circle');
  await app.fillCircleEditor({ radius });
  await followSwitch.click();
  await expect(followSwitch).toBeChecked();
  await app.pressButton('Save');
  await expect(app.getButton('Add circle')).toBeVisible();
  await app.map.waitUntilIdle();
}

export async function expectCenter(circle: Locator, { lat, lng }: LatLng) {
  await expect(circle).toHaveAttribute('data-lat', String(lat));
  await expect(circle).toHaveAttribute('data-lng', String(lng));
}
