import { Resvg } from '@resvg/resvg-js';

import { expect } from './support/fixtures';
import { test } from './support/server';

const ALT_TEXT = 'Fresh bread <b>daily</b>';
const BANNER_SVG =
  '<svg xmlns="http://www.w3.org/2000/svg" width="1280" height="200"><rect width="1280" height="200" fill="teal"/></svg>';

test('shows the banner that an operator uploads', async ({
  app,
  page,
  apiUrl,
}) => {
  await page.goto(`${apiUrl}/admin/`);
  await page.getByLabel('E-mail').fill('operator@example.com');
  await page.getByLabel('Password').fill('ringmark-development');
  await app.pressButton('Sign in');
  await page.getByRole('link', { name: 'Banners' }).click();
  await page.getByLabel('Image', { exact: true }).setInputFiles({
    name: 'banner.png',
    mimeType: 'image/png',
    buffer: new Resvg(BANNER_SVG).render().asPng(),
  });
  await page.getByLabel('Alternative text').fill(ALT_TEXT);
  await page
    .getByLabel('Link', { exact: true })
    .fill('https://example.com/bakery');
  await app.pressButton('Upload banner');
  await expect(app.getText('The banner is live in the app.')).toBeVisible();

  const adRequest = page.waitForRequest(`${apiUrl}/ads`);
  await app.open({ entitlement: undefined, apiUrl });

  const banner = page
    .getByLabel('Advertisement')
    .getByRole('link', { name: ALT_TEXT });
  await expect(banner).toHaveText('Ad');
  await expect(banner.locator('img')).toHaveJSProperty('naturalWidth', 1280);
  expect(await (await adRequest).allHeaders()).not.toHaveProperty('cookie');
});
