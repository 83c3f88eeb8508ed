import { buildSourceFile } from '@test/support/fake-file-access';
import { readPlan } from '@test/support/import-export';
import { buildMarker } from '@test/support/item-builders';
import { renderApp } from '@test/support/render-app';
import { pressButton, toggleSwitch } from '@test/support/user-actions';
import { screen } from 'expo-router/testing-library';

jest.mock('@/features/import-export/domain/file-limits', () => ({
  ...jest.requireActual('@/features/import-export/domain/file-limits'),
  MAX_FILE_ITEM_COUNT: 2,
}));

it('offers each file of a backup that exceeds the limit of one', async () => {
  const items = [buildMarker(), buildMarker(), buildMarker()];
  const app = await renderApp({ url: '/saved', items });
  await pressButton('Export');
  await pressButton('Back up everything');

  await pressButton(/^Share file 1/);
  await pressButton(/^Share file 2/);

  const plans = await Promise.all(
    app.fileAccess.sharedFiles.map(({ text }) => readPlan(text))
  );
  expect(new Set(plans.flatMap((plan) => plan.items))).toEqual(new Set(items));
});

it('counts the circles around markers towards the limit', async () => {
  const app = await renderApp({ url: '/saved' });
  app.fileAccess.pickedFile = buildSourceFile('lat,lng\n1,2\n3,4');
  await pressButton('Import');

  await toggleSwitch('Draw a circle around every marker');

  expect(screen.getByText(/^Ringmark imports up to 2 /)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add to map' })).toBeDisabled();
});
