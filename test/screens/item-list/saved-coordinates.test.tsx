import { fillField, pressButton } from '@test/support/user-actions';
import { screen } from 'expo-router/testing-library';

import { openSaved } from './saved-support';

const SYDNEY_TEXT = '33.95° S, 151.14° E';
const SYDNEY = { lat: -33.95, lng: 151.14 };

async function search(text: string) {
  const app = await openSaved([]);
  await fillField('Search', text);
  return app;
}

describe('coordinates in the search field', () => {
  it('goes there without saving anything', async () => {
    const app = await search(SYDNEY_TEXT);
    await pressButton('Go there');
    expect(screen).toHavePathname('/');
    expect(app.map.cameraMoves.at(-1)).toMatchObject(SYDNEY);
    expect(await app.readItems()).toEqual([]);
  });

  it('adds a marker', async () => {
    const app = await search(SYDNEY_TEXT);
    await pressButton('Add a marker');
    expect(await app.readItems()).toMatchObject([
      { kind: 'marker', ...SYDNEY },
    ]);
  });

  it('adds a circle through the editor, and returns to the map', async () => {
    const app = await search(SYDNEY_TEXT);
    await pressButton('Add a circle');
    await pressButton('Save');
    expect(screen).toHavePathname('/');
    expect(await app.readItems()).toMatchObject([
      { centerLat: SYDNEY.lat, centerLng: SYDNEY.lng },
    ]);
  });

  it('offers the swapped pair when longitude comes first', async () => {
    const app = await search('151.14, -33.95');
    expect(screen.getByText(/-33.950000, 151.140000/)).toBeVisible();
    await pressButton('Swap them');
    await pressButton('Go there');
    expect(app.map.cameraMoves.at(-1)).toMatchObject(SYDNEY);
  });

  it.each([
    ['51,5', /could be one number or two/],
    [
      'https://maps.app.goo.gl/AbCd',
      /looks nothing up online.*copy its coordinates/,
    ],
    ['221B Baker Street', /doesn't look up addresses.*copy its coordinates/],
  ])('explains why "%s" is no position', async (text, expectedMessage) => {
    await search(text);
    expect(screen.getByText(expectedMessage)).toBeVisible();
    expect(screen.queryByText('Go there')).toBeNull();
  });
});
