import { readPlan } from '@test/support/import-export';
import { buildCircle, buildMarker } from '@test/support/item-builders';
import { renderApp } from '@test/support/render-app';
import { pressButton } from '@test/support/user-actions';
import { screen } from 'expo-router/testing-library';

const circle = buildCircle({ label: 'Zone', radiusValue: '1500.5' });
const near = buildMarker({ label: 'Near', lat: 51.51 });
const far = buildMarker({ label: 'Far', lat: 52.5 });
const outside = buildMarker({ label: 'Outside', lat: 0 });
const items = [circle, far, near, outside];

it.each([
  ['Back up everything', /^ringmark-backup-[\d-]{10}\.geojson$/],
  ['GeoJSON', /^ringmark-[\d-]{10}\.geojson$/],
  ['KML', /\.kml$/],
  ['CSV', /\.csv$/],
  ['GPX', /\.gpx$/],
])('shares every item as %s, then closes', async (format, namePattern) => {
  const app = await renderApp({ url: '/saved', items });
  await pressButton('Export');

  await pressButton(format);

  const [file] = app.fileAccess.sharedFiles;
  expect(file.name).toMatch(namePattern);
  expect(new Set((await readPlan(file.text)).items)).toEqual(new Set(items));
  expect(screen.queryByRole('button', { name: format })).toBeNull();
});

it('reports a failed export, and leaves no file', async () => {
  const app = await renderApp({ url: '/saved', items });
  const { createExportFile } = app.fileAccess;
  app.fileAccess.createExportFile = (name, mimeType) => ({
    ...createExportFile(name, mimeType),
    append() {
      throw new Error('No space left on device');
    },
  });
  await pressButton('Export');

  await pressButton('KML');

  expect(screen.getByText(/^Couldn't export the file/)).toBeOnTheScreen();
  expect(app.fileAccess.exportFiles).toEqual([]);
});

it('deletes the last export at the next launch', async () => {
  const app = await renderApp({ url: '/saved', items });
  await pressButton('Export');
  await pressButton('CSV');

  await app.restart();

  expect(app.fileAccess.exportFiles).toEqual([]);
});

it('exports the markers inside a circle with distances, nearest first', async () => {
  const app = await renderApp({ url: `/circle/${circle.id}`, items });

  await pressButton(/^Export/);

  expect(app.fileAccess.sharedFiles[0].text.trim().split('\r\n')).toEqual([
    'name,latitude,longitude,distance_km,colour,id',
    `"Near",51.51,-0.12,1.112,${near.color},${near.id}`,
    `"Far",52.5,-0.12,111.195,${far.color},${far.id}`,
  ]);
});

it('shares a circle as text with its radius and a geo link', async () => {
  const app = await renderApp({ url: `/circle/${circle.id}`, items });

  await pressButton(/^Share/);

  expect(app.fileAccess.sharedTexts).toEqual([
    'Zone\n51.500000, -0.120000\nRadius 1,500.5 km\ngeo:51.500000,-0.120000?q=51.500000,-0.120000(Zone)',
  ]);
});
