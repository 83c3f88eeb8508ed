import { buildMarker } from '@test/support/item-builders';
import { renderApp } from '@test/support/render-app';
import { pressButton } from '@test/support/user-actions';
import { screen } from 'expo-router/testing-library';

import * as itemText from '@/features/map/presentation/item-text';

afterEach(() => jest.restoreAllMocks());

test('recovers from a render error with the items intact', async () => {
  const marker = buildMarker();
  const app = await renderApp({ items: [marker] });
  jest.spyOn(console, 'error').mockImplementation();
  const getItemTitle = jest
    .spyOn(itemText, 'getItemTitle')
    .mockImplementation(() => {
      throw new Error('Simulated render error');
    });
  await app.tapMarker();
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  getItemTitle.mockRestore();
  await pressButton('Try again');

  expect(screen.getByLabelText('Map')).toBeOnTheScreen();
  expect(app.map.props.markers).toEqual([marker]);
});
