import { buildSourceFile } from '@test/support/fake-file-access';
import { describeItem, exportText } from '@test/support/import-export';
import { buildMarker } from '@test/support/item-builders';
import { renderApp } from '@test/support/render-app';
import {
  advanceTime,
  fillField,
  pressButton,
  selectOption,
  toggleSwitch,
} from '@test/support/user-actions';
import { screen } from 'expo-router/testing-library';

import type { MapItem } from '@/features/map/domain/models/map-item';

const TABLE = [
  'name,lat,lng,radius_km',
  'Zone,48.85,2.29,2',
  'Shop,48.86,2.35,',
  'Far,95,200,',
].join('\n');

async function startImport(content: string, items?: MapItem[]) {
  const app = await renderApp({ url: '/saved', items });
  app.fileAccess.pickedFile = buildSourceFile(content, 'shops.csv');
  await pressButton('Import');
  return {
    ...app,
    readDescriptions: async () =>
      (await app.readItems()).map(describeItem).sort(),
  };
}

const getConfirmButton = () =>
  screen.getByRole('button', { name: 'Add to map' });

it('previews the counts and the skipped rows, and saves nothing yet', async () => {
  const app = await startImport(TABLE);

  expect(screen.getByText('1 circle and 1 marker')).toBeOnTheScreen();
  expect(
    screen.getByText(/^1 with coordinates out of range/)
  ).toBeOnTheScreen();
  expect(screen.getByText('Row 4')).toBeOnTheScreen();
  expect(await app.readItems()).toEqual([]);
});

it('saves the items and fits the map to them', async () => {
  const app = await startImport(TABLE);

  await pressButton('Add to map');
  await advanceTime(1000);

  expect(screen).toHavePathname('/');
  expect(await app.readDescriptions()).toEqual([
    'Shop @ 48.86, 2.35',
    'Zone @ 48.85, 2.29 2 km',
  ]);
  expect(app.map.cameraMoves.at(-1)?.lat).toBeCloseTo(48.85, 1);
});

it('undoes only the imported items', async () => {
  const marker = buildMarker();
  const app = await startImport(TABLE, [marker]);
  await pressButton('Add to map');

  await pressButton('Undo');

  expect(await app.readItems()).toEqual([marker]);
});

it('stays on Saved when the picker is cancelled', async () => {
  await renderApp({ url: '/saved' });

  await pressButton('Import');

  expect(screen).toHavePathname('/saved');
});

it('draws a circle around every marker', async () => {
  const app = await startImport(TABLE);

  await toggleSwitch('Draw a circle around every marker');
  await fillField('Radius', '5');
  await selectOption('mi');
  expect(screen.getByText('2 circles and 1 marker')).toBeOnTheScreen();
  await pressButton('Add to map');

  expect(await app.readDescriptions()).toEqual([
    'Shop @ 48.86, 2.35',
    'Shop @ 48.86, 2.35 5 mi',
    'Zone @ 48.85, 2.29 2 km',
  ]);
});

it('blocks the import while the typed radius is invalid', async () => {
  await startImport(TABLE);

  await toggleSwitch('Draw a circle around every marker');
  await fillField('Radius', '0');

  expect(screen.getByText('Enter a radius greater than 0.')).toBeOnTheScreen();
  expect(getConfirmButton()).toBeDisabled();
});

it('asks for the columns and the unit that the file leaves open', async () => {
  const app = await startImport('name,a,b,radius\nZone,2.29,48.85,250');
  expect(getConfirmButton()).toBeDisabled();

  await pressButton('Latitude column: Choose');
  await selectOption('b');
  await pressButton('Longitude column: Choose');
  await selectOption('a');
  expect(getConfirmButton()).toBeDisabled();
  await selectOption('m');
  await pressButton('Add to map');

  expect(await app.readDescriptions()).toEqual(['Zone @ 48.85, 2.29 0.25 km']);
});

it('offers nothing to add from a backup that is already saved', async () => {
  const items = [buildMarker()];

  await startImport(await exportText(items, 'backup'), items);

  expect(screen.getByText('Nothing to add')).toBeOnTheScreen();
  expect(screen.getByText('1 already on your map')).toBeOnTheScreen();
});

it('names the cause of a failure, and offers another file', async () => {
  const app = await startImport('');
  expect(screen.getByText('This file is empty.')).toBeOnTheScreen();

  app.fileAccess.pickedFile = buildSourceFile(TABLE);
  await pressButton('Choose a file');

  expect(screen.getByText('1 circle and 1 marker')).toBeOnTheScreen();
});

it('returns to the preview with nothing saved when storage is full', async () => {
  const app = await startImport(TABLE);
  app.storage.shouldFailWrite = () => true;

  await pressButton('Add to map');

  expect(screen.getByText(/free space/)).toBeOnTheScreen();
  expect(getConfirmButton()).toBeEnabled();
  expect(await app.readItems()).toEqual([]);
});

it('leaves nothing behind when saving is cancelled', async () => {
  const app = await startImport(TABLE);
  const setItem = app.storage.setItem.bind(app.storage);
  app.storage.setItem = async (key, value) => {
    await new Promise((resolve) => setTimeout(resolve, 100));
    return setItem(key, value);
  };
  await pressButton('Add to map');
  expect(
    screen.getByRole('progressbar', { name: 'Importing…' })
  ).toBeOnTheScreen();

  await pressButton('Cancel');
  await advanceTime(5000);

  expect(getConfirmButton()).toBeEnabled();
  expect(await app.readItems()).toEqual([]);
});

it('goes back when reading is cancelled', async () => {
  const app = await renderApp({ url: '/saved' });
  const readBytes = () => new Promise<Uint8Array>(() => {});
  app.fileAccess.pickedFile = { ...buildSourceFile(TABLE), readBytes };
  await pressButton('Import');

  await pressButton('Cancel');

  expect(screen).toHavePathname('/saved');
});
