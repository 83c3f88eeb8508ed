import { renderApp } from '@test/support/render-app';
import { pressButton, runAction } from '@test/support/user-actions';
import { fireEvent, screen } from 'expo-router/testing-library';

it('9. shows a free user the ad banner, and the Paywall for Follow', async () => {
  await renderApp();
  expect(screen.getByLabelText('Advertisement')).toBeVisible();

  await pressButton('Add circle');
  await runAction(() =>
    fireEvent(screen.getByLabelText('Follow my location'), 'valueChange', true)
  );

  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeVisible();
  await pressButton('Close');
  expect(screen.getByLabelText('Needs Premium')).toBeVisible();
  await pressButton('Cancel');
  expect(screen.getByLabelText('Advertisement')).toBeVisible();
});
