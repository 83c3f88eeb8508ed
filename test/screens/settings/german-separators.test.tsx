import { buildCircle, buildMarker } from '@test/support/item-builders';
import { renderApp } from '@test/support/render-app';
import { fillField, pressButton } from '@test/support/user-actions';
import { screen } from 'expo-router/testing-library';

const locale = {
  languageTag: 'de-DE',
  regionCode: 'DE',
  separators: { decimal: ',', grouping: '.' },
};

it('formats the radius, area and centre in the Circle Sheet', async () => {
  const items = [buildCircle({ radiusValue: '20.5' })];
  const app = await renderApp({ locale, items });

  await app.tapMap();

  expect(screen.getByText('1.320,254 km²')).toBeOnTheScreen();
  expect(screen.getByText('20,5 km')).toBeOnTheScreen();
  expect(screen.getByText('51,500000; -0,120000')).toBeOnTheScreen();
});

it.each([
  ['1,500', '1.5'],
  ['1.500', '1500'],
])('stores the typed radius %s as %s', async (text, radiusValue) => {
  const app = await renderApp({ locale });

  await pressButton('Add circle');
  await fillField('Radius', text);
  await pressButton('Save');

  expect(await app.readItems()).toMatchObject([{ radiusValue }]);
});

it('groups the limit in a radius error', async () => {
  await renderApp({ locale });

  await pressButton('Add circle');
  await fillField('Radius', '9000');

  expect(screen.getByText('The largest radius is 8.000 km.')).toBeOnTheScreen();
});

it('groups the count in the confirmation of Delete all', async () => {
  const items = Array.from({ length: 1200 }, () => buildMarker());
  await renderApp({ locale, items, url: '/settings' });

  await pressButton('Delete all circles and markers');

  expect(screen.getByText(/^1\.200 markers will be/)).toBeOnTheScreen();
});
