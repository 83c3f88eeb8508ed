import { expect, test } from './support/fixtures';

const LARGE_CHANGE_TIMEOUT_MS = 60_000;

test('Delete all removes 100,000 items, and Undo restores them', async ({
  app,
}) => {
  const getConfirmationText = async () => {
    await app.pressButton('Delete all circles and markers');
    return app.getText(/will be removed/).innerText();
  };
  await app.open({ seed: 'large' });
  await app.pressButton('Settings');
  const expectedText = await getConfirmationText();
  const counts = expectedText.replaceAll(',', '').match(/\d+/g)!.map(Number);
  expect(counts[0] + counts[1]).toBe(100_000);

  await app.confirmDialog('Delete all');
  await app.getButton('Undo').click({ timeout: LARGE_CHANGE_TIMEOUT_MS });

  expect(await getConfirmationText()).toBe(expectedText);
});

test('Delete all is permanent after a restart', async ({ app }) => {
  await app.open({ seed: 'sample' });
  await app.pressButton('Settings');
  await app.pressButton('Delete all circles and markers');
  await app.confirmDialog('Delete all');

  await app.restart({ seed: undefined });

  await expect(app.getText(/^Long-press to drop a marker/)).toBeVisible();
});

test.describe('on a German device', () => {
  test.use({ locale: 'de-DE' });

  test('the map opens on Berlin', async ({ app, map }) => {
    await app.open();

    expect(await map.getCamera()).toMatchObject({
      lat: expect.closeTo(52.5, 0),
      lng: expect.closeTo(13.4, 0),
    });
  });

  test('a new circle is in km, with German separators', async ({ app }) => {
    await app.open();

    await app.pressButton('Add circle');
    await app.getField('Radius').fill('20,5');

    await expect(app.getText('Area 1.320,254 km²')).toBeVisible();
  });
});
