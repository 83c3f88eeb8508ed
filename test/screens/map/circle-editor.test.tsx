import { buildCircle, buildMarker, LONDON } from '@test/support/item-builders';
import { renderApp } from '@test/support/render-app';
import {
  fillField,
  pressButton,
  selectOption,
} from '@test/support/user-actions';
import { screen } from 'expo-router/testing-library';

async function openNewCircle() {
  const app = await renderApp();
  await pressButton('Add circle');
  return app;
}

test('starts with a round radius that suits the zoom', async () => {
  await openNewCircle();

  expect(screen.getByLabelText('Radius')).toHaveDisplayValue('2');
});

test('previews the draft on the map without saving it', async () => {
  const app = await openNewCircle();

  await fillField('Radius', '3');

  expect(app.map.props.circles).toMatchObject([{ radiusMeters: 3000 }]);
  expect(await app.readItems()).toEqual([]);
});

test('Cancel discards the draft', async () => {
  const app = await openNewCircle();

  await pressButton('Cancel');

  expect(app.map.props.circles).toEqual([]);
});

test('Cancel returns the camera to where it was', async () => {
  const app = await openNewCircle();
  await fillField('Radius', '500');

  await pressButton('Cancel');

  expect(app.map.cameraMoves.at(-1)).toEqual({ ...LONDON, zoom: 12 });
});

test('accepts a decimal comma', async () => {
  const app = await openNewCircle();

  await fillField('Radius', '1,5');
  await pressButton('Save');

  expect(await app.readItems()).toMatchObject([{ radiusValue: '1.5' }]);
});

test('a change of unit keeps the number and validates it again', async () => {
  await openNewCircle();
  await fillField('Radius', '6000');

  await selectOption('mi');

  expect(screen.getByText('The largest radius is 5,000 mi.')).toBeOnTheScreen();
});

test.each([
  ['Radius', '', 'Enter a radius.'],
  ['Radius', 'two', 'Enter the radius as a number, such as 5.'],
  ['Radius', '-2', "A radius can't be negative."],
  ['Radius', '1.2345', 'Use at most 3 decimals.'],
  ['Latitude', '', 'Enter a latitude.'],
  ['Latitude', '91', 'Latitude must be between −90 and 90.'],
  ['Longitude', 'abc', 'Enter the longitude as a number, such as −0.12.'],
  ['Longitude', '-181', 'Longitude must be between −180 and 180.'],
])(
  '%s %j shows its error and disables Save',
  async (label, text, expectedError) => {
    await openNewCircle();
    await selectOption('Coordinates');

    await fillField(label, text);

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  }
);

test('Save brings a circle at typed coordinates into view', async () => {
  const app = await openNewCircle();
  await selectOption('Coordinates');
  await fillField('Latitude', '-33,95');
  await fillField('Longitude', '151.14');

  await pressButton('Save');

  expect(app.map.props.circles).toMatchObject([
    { center: { lat: -33.95, lng: 151.14 } },
  ]);
});

test('a pasted pair fills both coordinate fields', async () => {
  await openNewCircle();
  await selectOption('Coordinates');

  await fillField('Longitude', `48°51'30"N 2°17'42"E`);

  expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('48.858333');
  expect(screen.getByLabelText('Longitude')).toHaveDisplayValue('2.295000');
});

test('a pair typed one character at a time is saved whole', async () => {
  const app = await openNewCircle();
  await selectOption('Coordinates');
  const text = '48.2, 16.37';

  for (let length = 1; length <= text.length; length += 1)
    await fillField('Latitude', text.slice(0, length));
  await pressButton('Save');

  expect(await app.readItems()).toMatchObject([
    { centerLat: 48.2, centerLng: 16.37 },
  ]);
});

test('offers to swap a pair that has longitude first', async () => {
  await openNewCircle();
  await selectOption('Coordinates');
  await fillField('Latitude', '151.14, -33.95');

  await pressButton('Use -33.950000, 151.140000');

  expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('-33.950000');
});

test('an edit keeps the stored centre at full precision', async () => {
  const circle = buildCircle({ centerLat: 51.500000123456 });
  const app = await renderApp({ items: [circle] });
  await app.tapMap();
  await pressButton('Edit');

  await fillField('Label', '  Depot ');
  await pressButton('Save');

  expect(await app.readItems()).toMatchObject([
    { id: circle.id, label: 'Depot', centerLat: circle.centerLat },
  ]);
});

test('"Add circle here" centres the circle on the marker', async () => {
  const position = { lat: 51.5123456789, lng: -0.0000001 };
  const app = await renderApp({ items: [buildMarker(position)] });
  await app.tapMarker();

  await pressButton('Add circle here');
  await pressButton('Save');

  expect(app.map.props.circles).toMatchObject([{ center: position }]);
});

test('a link to a circle that does not exist returns to the map', async () => {
  await renderApp({ url: '/circle-editor?circleId=missing' });

  expect(screen.getByRole('button', { name: 'Add circle' })).toBeOnTheScreen();
});
