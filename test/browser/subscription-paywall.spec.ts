import { expect, test } from './support/fixtures';

test('9. a free user sees the ad banner, and Follow opens the Paywall', async ({
  app,
  page,
}) => {
  await app.open();
  await expect(page.getByLabel('Advertisement')).toBeVisible();

  await app.pressButton('Add circle');
  await page.getByRole('switch', { name: 'Follow my location' }).click();

  await expect(app.getButton('Subscribe')).toBeVisible();
  await app.pressButton('Close');
  await expect(
    page.getByRole('switch', { name: 'Follow my location' })
  ).not.toBeChecked();
  await app.pressButton('Cancel');
  await expect(page.getByLabel('Advertisement')).toBeVisible();
});

test('serves the entitlement option with no request to a server', async ({
  app,
  page,
  baseURL,
}) => {
  const foreignUrls: string[] = [];
  page.on('request', (request) => {
    if (new URL(request.url()).origin !== baseURL)
      foreignUrls.push(request.url());
  });

  await app.open({ entitlement: 'grace' });
  await app.pressButton('Settings');

  await expect(app.getText('Premium, grace period')).toBeVisible();
  expect(foreignUrls).toEqual([]);
});
