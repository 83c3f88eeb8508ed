import { RESTORE_CODE } from '@dev/adapters/subscription/in-process-server';
import type {
  AppDriver,
  PreviewOptions,
} from '@test/browser/support/app-driver';
import { expect } from '@test/browser/support/fixtures';

import { defineScreenState } from './define-screen-state';

const EMAIL = 'deliveries@example.com';
const KEYBOARD_HEIGHT = 336;
const MAIN = { isMain: true };

async function openPaywall(
  app: AppDriver,
  options?: PreviewOptions
): Promise<void> {
  await app.open(options);
  await app.pressButton(/See plans/);
}

async function subscribe(
  app: AppDriver,
  checkout: string,
  email = EMAIL
): Promise<void> {
  await openPaywall(app, { checkout });
  await app.getField('E-mail').fill(email);
  await app.pressButton('Subscribe');
}

async function openRestore(app: AppDriver): Promise<void> {
  await app.open();
  await app.pressButton('Settings');
  await app.pressButton('Manage or restore');
}

async function requestCode(app: AppDriver): Promise<void> {
  await openRestore(app);
  await app.getField('E-mail').fill(EMAIL);
  await app.pressButton('Send code');
}

async function redeemCode(app: AppDriver, code: string): Promise<void> {
  await requestCode(app);
  await app.getField('Code').fill(code);
  await app.pressButton('Restore');
}

defineScreenState('paywall-loading', ({ app }) =>
  openPaywall(app, { plans: 'stalled' })
);

defineScreenState('paywall-plans', ({ app }) => openPaywall(app), MAIN);

defineScreenState('paywall-plans-failed', ({ app }) =>
  openPaywall(app, { plans: 'unreachable' })
);

const CHECKOUT_STATES = [
  ['purchasing', 'stalled', /^Waiting for the store/],
  ['pending', 'pending', /^Waiting for your payment/],
  ['cancelled', 'cancelled', /^Purchase cancelled/],
  ['failed', 'declined', /^The purchase didn't go through/],
  ['success', 'approved', EMAIL],
] as const;

for (const [name, checkout, expectedText] of CHECKOUT_STATES) {
  defineScreenState(
    `paywall-${name}`,
    async ({ app }) => {
      await subscribe(app, checkout);
      await expect(app.getText(expectedText)).toBeVisible();
    },
    { isMain: name === 'success' }
  );
}

defineScreenState('paywall-success-no-email', ({ app }) =>
  subscribe(app, 'approved', '')
);

defineScreenState('paywall-change-email', async ({ app }) => {
  await subscribe(app, 'approved');
  await app.pressButton('Change e-mail');
});

// A browser shows no keyboard, so the window shrinks by the height of one.
defineScreenState('paywall-keyboard-open', async ({ app, page }) => {
  await subscribe(app, 'approved', 'deliveries@');
  await app.getField('E-mail').focus();
  await page.setViewportSize({ width: 390, height: 844 - KEYBOARD_HEIGHT });
  await expect(app.getText(/^Enter an e-mail address/)).toBeInViewport();
  await expect(app.getButton('Subscribe')).toBeInViewport({ ratio: 1 });
});

defineScreenState('restore-email', ({ app }) => openRestore(app), MAIN);

defineScreenState('restore-code', ({ app }) => requestCode(app), MAIN);

defineScreenState('restore-wrong-code', async ({ app }) => {
  await redeemCode(app, '000000');
  await expect(app.getText(/^That code is wrong/)).toBeVisible();
});

defineScreenState('restore-nothing-in-store', async ({ app }) => {
  await openRestore(app);
  await app.pressButton(/^Restore from the store/);
  await expect(app.getText(/^This store account has no/)).toBeVisible();
});

defineScreenState('restore-success', async ({ app }) => {
  await redeemCode(app, RESTORE_CODE);
  await expect(app.getText('Premium restored')).toBeVisible();
});
