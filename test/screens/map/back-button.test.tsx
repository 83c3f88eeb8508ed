import { buildCircle } from '@test/support/item-builders';
import { renderApp } from '@test/support/render-app';
import {
  confirmDialog,
  fillField,
  pressButton,
  runAction,
} from '@test/support/user-actions';
import { router } from 'expo-router';
import { screen } from 'expo-router/testing-library';
import { DeviceEventEmitter, Platform } from 'react-native';

const testOnAndroid = Platform.OS === 'android' ? test : test.skip;

const pressBackButton = () =>
  runAction(() => DeviceEventEmitter.emit('hardwareBackPress'));

testOnAndroid('the back button closes a sheet', async () => {
  const app = await renderApp({ items: [buildCircle()] });
  await app.tapMap();

  await pressBackButton();

  expect(screen).toHavePathname('/');
});

testOnAndroid(
  'the back button asks before it discards typed text',
  async () => {
    await renderApp();
    await pressButton('Add circle');
    await fillField('Label', 'Depot');

    await pressBackButton();
    await confirmDialog('Keep editing');

    expect(screen.getByLabelText('Label')).toHaveDisplayValue('Depot');
  }
);

test('closed sheets leave nothing to go back to', async () => {
  const app = await renderApp({ items: [buildCircle()] });
  await app.tapMap();
  await pressButton('Add ring');
  await pressButton('Save');
  await pressButton('Close');

  expect(router.canGoBack()).toBe(false);
});
