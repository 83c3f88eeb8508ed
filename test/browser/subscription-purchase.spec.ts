import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { AppDriver } from './support/app-driver';
import { expect } from './support/fixtures';
import { test } from './support/server';

const createEmail = () => `${randomUUID()}@example.com`;
const getAdSlot = (page: Page) => page.getByLabel('Advertisement');

async function openPaywall(app: AppDriver, apiUrl: string): Promise<void> {
  await app.open({ entitlement: undefined, apiUrl, ads: 'fake' });
  await app.pressButton('Settings');
  await app.pressButton(/^Free plan/);
}

async function openPopup(app: AppDriver, buttonName: string): Promise<Page> {
  const popup = app.page.waitForEvent('popup');
  await app.pressButton(buttonName);
  return popup;
}

async function checkOut(
  app: AppDriver,
  storeButtonName: string
): Promise<void> {
  const checkout = await openPopup(app, 'Subscribe');
  await checkout.getByRole('button', { name: storeButtonName }).click();
}

test('buys Premium from the Circle Editor and returns to its draft', async ({
  app,
  page,
  apiUrl,
}) => {
  const email = createEmail();
  await app.open({ entitlement: undefined, apiUrl });
  await app.pressButton('Add circle');
  await app.fillCircleEditor({ radius: '7.5', label: 'Draft' });
  await page.getByRole('switch', { name: 'Follow my location' }).click();
  await app.selectOption('Monthly');
  await app.getField('E-mail').fill(email);

  await checkOut(app, 'Approve');

  await expect(app.getText(email)).toBeVisible();
  await app.pressButton('Continue');
  await expect(app.getField('Radius')).toHaveValue('7.5');
  await expect(app.getField('Label')).toHaveValue('Draft');
  await app.restart();
  await expect(getAdSlot(page)).toHaveCount(0);
  await app.pressButton('Settings');
  await expect(app.getText(/^Monthly plan, active until/)).toBeVisible();
});

test('restores on a second install with the corrected e-mail', async ({
  app,
  apiUrl,
  browser,
  request,
}) => {
  const email = createEmail();
  await openPaywall(app, apiUrl);
  await app.getField('E-mail').fill(createEmail());
  await checkOut(app, 'Approve');
  await app.pressButton('Change e-mail');
  await app.getField('E-mail').fill(email);
  await app.pressButton('Save e-mail');
  await expect(app.getText(email)).toBeVisible();

  const secondApp = new AppDriver(await browser.newPage());
  await openPaywall(secondApp, apiUrl);
  await secondApp.pressButton('Restore');
  await secondApp.getField('E-mail').last().fill(email.toUpperCase());
  await secondApp.pressButton('Send code');
  await expect(secondApp.getField('Code')).toBeVisible();
  const outbox = await request.get(`${apiUrl}/dev/outbox`, {
    params: { email },
  });
  await secondApp.getField('Code').fill((await outbox.json()).messages[0].code);
  await secondApp.getField('Code').press('Enter');

  await expect(secondApp.getText(/^Annual plan, active until/)).toBeVisible();
  await expect(secondApp.getButton('Continue')).toHaveCount(0);
  await secondApp.page.close();
});

test('turns Premium on over the socket when a pending payment clears', async ({
  app,
  page,
  apiUrl,
  request,
}) => {
  const refresh = page.waitForRequest((candidate) =>
    candidate.url().endsWith('/entitlement/refresh')
  );
  await openPaywall(app, apiUrl);
  const { installId } = (await refresh).postDataJSON();
  const socket = page.waitForEvent('websocket');
  await checkOut(app, 'Leave pending');
  await expect(app.getText('Waiting for your payment')).toBeVisible();
  const socketClosed = (await socket).waitForEvent('close');

  await request.post(`${apiUrl}/dev/store/manage`, {
    params: { installId },
    form: { action: 'approve' },
  });

  await expect(
    page.getByRole('heading', { name: 'Premium is on' })
  ).toBeVisible();
  await socketClosed;
});

test('keeps the form after a declined and an abandoned checkout', async ({
  app,
  apiUrl,
}) => {
  const email = createEmail();
  await openPaywall(app, apiUrl);
  await app.getField('E-mail').fill(email);

  await checkOut(app, 'Decline');
  await expect(app.getText(/^The purchase didn't go through/)).toBeVisible();

  const checkout = await openPopup(app, 'Subscribe');
  await expect(checkout.getByRole('button', { name: 'Approve' })).toBeVisible();
  await checkout.close();
  await expect(app.getText(/^Purchase cancelled/)).toBeVisible();
  await expect(app.getField('E-mail')).toHaveValue(email);
});

test('lapses after the subscription expires on the management page', async ({
  app,
  page,
  apiUrl,
}) => {
  await openPaywall(app, apiUrl);
  await checkOut(app, 'Approve');
  await app.pressButton('Continue');

  const management = await openPopup(app, 'Manage or restore');
  await management.getByRole('button', { name: 'Expire' }).click();
  await expect(management.getByRole('status')).toHaveText('Annual: expired');
  await app.restart();

  await expect(getAdSlot(page)).toBeVisible();
});
