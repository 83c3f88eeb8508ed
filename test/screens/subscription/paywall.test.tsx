import { renderApp } from '@test/support/render-app';
import {
  fillField,
  pressButton,
  runAction,
  selectOption,
} from '@test/support/user-actions';
import { router } from 'expo-router';
import { fireEvent, screen, within } from 'expo-router/testing-library';
import * as WebBrowser from 'expo-web-browser';

jest.mock('expo-web-browser', () => ({
  openBrowserAsync: jest.fn(async () => ({})),
}));

async function openPaywall() {
  const { subscription } = await renderApp();
  await pressButton(/See plans/);
  return {
    ...subscription,
    findRequest: (path: string) =>
      subscription.server.requests.find((request) => request.path === path),
  };
}

it('shows the prices, the saving and the terms of the chosen plan', async () => {
  await openPaywall();
  expect(screen.getByText('Save 44%')).toBeVisible();
  expect(screen.getByText(/^Renews at \$19.99 a year/)).toBeVisible();

  await selectOption('Monthly');

  expect(screen.getByText(/^Renews at \$2.99 a month/)).toBeVisible();
});

it('loads the plans again after a failure', async () => {
  const { subscription } = await renderApp();
  subscription.server.faults.set('/plans', 'unreachable');
  await pressButton(/See plans/);
  subscription.server.faults.clear();

  await pressButton('Try again');

  expect(screen.getByText('$19.99')).toBeVisible();
});

it('returns to a half-filled Circle Editor after a purchase', async () => {
  await renderApp();
  await pressButton('Add circle');
  await fillField('Label', 'Draft');
  await runAction(() =>
    fireEvent(screen.getByLabelText('Follow my location'), 'valueChange', true)
  );

  await pressButton('Subscribe');
  await pressButton('Continue');

  expect(screen.getByLabelText('Label')).toHaveDisplayValue('Draft');
  expect(screen.queryByLabelText('Needs Premium')).toBeNull();
});

it('starts no checkout with a malformed e-mail', async () => {
  const { findRequest } = await openPaywall();
  await fillField('E-mail', 'name@');

  await pressButton('Subscribe');

  expect(screen.getByText(/^Enter an e-mail address/)).toBeVisible();
  expect(findRequest('/checkout')).toBeUndefined();
});

it('shows the e-mail back, and saves a correction', async () => {
  const { findRequest } = await openPaywall();
  await fillField('E-mail', 'Nmae@example.com');
  await pressButton('Subscribe');
  expect(screen.getByText('nmae@example.com')).toBeVisible();

  await pressButton('Change e-mail');
  await fillField('E-mail', 'name@example.com');
  await pressButton('Save e-mail');

  expect(screen.getByText('name@example.com')).toBeVisible();
  expect(findRequest('/subscription/email')?.body).toMatchObject({
    email: 'name@example.com',
  });
});

it('keeps the typed e-mail, and drops the failure, when it reopens', async () => {
  const { store } = await openPaywall();
  store.outcome = 'declined';
  await fillField('E-mail', 'name@example.com');
  await pressButton('Subscribe');
  expect(screen.getByText(/didn't go through/)).toBeVisible();

  await pressButton('Close');
  await pressButton(/See plans/);

  expect(screen.queryByText(/didn't go through/)).toBeNull();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(
    'name@example.com'
  );
});

it('shows the e-mail of a pending purchase that clears after it closed', async () => {
  const { store, server } = await openPaywall();
  store.outcome = 'pending';
  await fillField('E-mail', 'name@example.com');
  await pressButton('Subscribe');
  await pressButton('Continue');

  await runAction(() => server.setStatus('active'));
  await pressButton('View');

  expect(screen.getByText('name@example.com')).toBeVisible();
});

it('goes back to the plans from a pending purchase', async () => {
  const { store, server } = await openPaywall();
  store.outcome = 'pending';
  await pressButton('Subscribe');

  await pressButton('Back to plans');

  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeVisible();
  expect(server.listeners.size).toBe(0);
});

it.each(['Terms', 'Privacy'])("opens the server's %s page", async (name) => {
  const { apiUrl } = await openPaywall();

  fireEvent.press(screen.getByRole('link', { name }));

  expect(WebBrowser.openBrowserAsync).toHaveBeenLastCalledWith(
    `${apiUrl}/${name.toLowerCase()}`
  );
});

it("opens no second Paywall for the checkout's return link", async () => {
  await openPaywall();

  await runAction(() => router.navigate('/paywall?outcome=approved'));
  await pressButton('Close');

  expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
});

it('shows a spinner in Subscribe, which starts no second checkout', async () => {
  const { server, store } = await openPaywall();
  store.outcome = 'stalled';
  await pressButton('Subscribe');

  await pressButton('Subscribe');

  const button = screen.getByRole('button', { name: 'Subscribe' });
  expect(within(button).getByLabelText(/^Loading/)).toBeOnTheScreen();
  expect(
    server.requests.filter(({ path }) => path === '/checkout')
  ).toHaveLength(1);
});
