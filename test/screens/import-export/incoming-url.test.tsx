import { buildSourceFile } from '@test/support/fake-file-access';
import { describeItem, exportText } from '@test/support/import-export';
import { buildMarker } from '@test/support/item-builders';
import { renderApp } from '@test/support/render-app';
import { pressButton, runAction } from '@test/support/user-actions';
import { screen } from 'expo-router/testing-library';

import { redirectSystemPath } from '@/app/+native-intent';

const URI = 'content://documents/document/primary%3ADownload%2Fmy_map';
// The test renderer keeps only the path of a launch URL, so it is rewritten here.
const LAUNCH_URL = redirectSystemPath({ path: URI });

it('previews and saves the place of a geo link', async () => {
  const addListener = jest.spyOn(
    jest.requireMock('expo-linking'),
    'addEventListener'
  );
  const app = await renderApp();
  const url = 'geo:0,0?q=48.2,16.37(Caf%C3%A9)';

  await runAction(() =>
    (addListener.mock.lastCall![1] as (event: object) => void)({ url })
  );
  await pressButton('Add to map');

  expect(screen).toHavePathname('/');
  expect((await app.readItems()).map(describeItem)).toEqual([
    'Café @ 48.2, 16.37',
  ]);
});

it('knows the saved ids when a file launches the app', async () => {
  const items = [buildMarker()];
  const file = buildSourceFile(await exportText(items, 'backup'));

  await renderApp({
    url: LAUNCH_URL,
    items,
    prepare: ({ fileAccess }) => fileAccess.filesByUri.set(URI, file),
  });

  expect(screen.getByText('1 already on your map')).toBeOnTheScreen();
});

it("deletes the system's copy after reading it", async () => {
  const file = { ...buildSourceFile('lat,lng\n1,2'), dispose: jest.fn() };

  await renderApp({
    url: LAUNCH_URL,
    prepare: ({ fileAccess }) => fileAccess.filesByUri.set(URI, file),
  });

  expect(file.dispose).toHaveBeenCalledTimes(1);
});

it('explains a file that cannot be opened', async () => {
  await renderApp({ url: LAUNCH_URL });

  expect(screen.getByText(/couldn't be opened/)).toBeOnTheScreen();
});
