import { renderApp } from '@test/support/render-app';
import { press, toggle } from '@test/support/user-actions';
import { screen } from 'expo-router/testing-library';

it('9. shows a free user the ad banner, and the Paywall for Follow', async () => {
  await renderApp();
  expect(screen.getByLabelText('Advertisement')).toBeVisible();

  await press('Add circle');
  await toggle('Follow my location');

  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeVisible();
  await press('Close');
  expect(
    screen.getByRole('switch', { name: 'Follow my location' })
  ).not.toBeChecked();
  await press('Cancel');
  expect(screen.getByLabelText('Advertisement')).toBeVisible();
});
