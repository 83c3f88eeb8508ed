import { RESTORE_CODE } from '@dev/adapters/subscription/in-process-server';
import { renderApp } from '@test/support/render-app';
import { fillField, pressButton } from '@test/support/user-actions';
import { screen } from 'expo-router/testing-library';

async function openFromSettings(entitlement: 'none' | 'active' = 'none') {
  const { subscription } = await renderApp({ entitlement });
  await pressButton('Settings');
  await pressButton('Manage or restore');
  return subscription;
}

async function requestCode() {
  await fillField('E-mail', 'name@example.com');
  await pressButton('Send code');
}

async function redeemCode(code: string) {
  await fillField('Code', code);
  await pressButton('Restore');
}

it('accepts the right code after a wrong one, and returns to Settings', async () => {
  await openFromSettings();
  await requestCode();
  await redeemCode('000000');
  expect(screen.getByText(/^That code is wrong/)).toBeVisible();

  await redeemCode(RESTORE_CODE);

  expect(screen.getByText(/^Annual plan, active until/)).toBeVisible();
});

it('closes the Paywall too when it started there', async () => {
  await renderApp();
  await pressButton(/See plans/);
  await pressButton('Restore');
  await requestCode();

  await redeemCode(RESTORE_CODE);

  expect(screen.getByRole('button', { name: 'Add circle' })).toBeVisible();
  expect(screen.getByText('Premium restored')).toBeOnTheScreen();
});

it('reports the daily cap on new codes', async () => {
  const { server } = await openFromSettings();
  await requestCode();
  server.faults.set('/restore', {
    status: 429,
    data: { code: 'rate_limited' },
  });

  await pressButton('Send a new code');

  expect(screen.getByText(/^Too many tries/)).toBeVisible();
});

it('keeps the e-mail when the server is unreachable', async () => {
  const { server } = await openFromSettings();
  server.faults.set('/restore', 'unreachable');

  await requestCode();

  expect(screen.getByText(/^Can't reach Ringmark/)).toBeVisible();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(
    'name@example.com'
  );
});

it('restores from the store account', async () => {
  const { store } = await openFromSettings();
  store.hasSubscription = true;

  await pressButton(/^Restore from the store/);

  expect(screen.getByText(/^Annual plan, active until/)).toBeVisible();
});

it("opens the store's page for a subscriber", async () => {
  const { store } = await openFromSettings('active');

  expect(store.managementOpenCount).toBe(1);
});
