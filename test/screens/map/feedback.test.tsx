import { buildMarker, LONDON } from '@test/support/item-builders';
import { renderApp } from '@test/support/render-app';
import {
  advanceTime,
  pressButton,
  runAction,
  selectOption,
} from '@test/support/user-actions';
import * as Haptics from 'expo-haptics';
import { fireEvent, screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';

afterEach(() => jest.restoreAllMocks());

async function dragMarker() {
  const marker = buildMarker();
  const app = await renderApp({ items: [marker] });
  await runAction(() =>
    app.map.props.onMarkerDragEnd(marker.id, { ...LONDON, lat: 51.501 })
  );
  return app;
}

test('dropping a marker plays a light haptic', async () => {
  const app = await renderApp();
  const playImpact = jest.spyOn(Haptics, 'impactAsync');

  await app.longPressMap();

  expect(playImpact).toHaveBeenCalledWith(Haptics.ImpactFeedbackStyle.Light);
});

test('a snackbar is announced to screen readers', async () => {
  await dragMarker();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Marker moved'
  );
});

test('a later edit withdraws the Undo that would overwrite it', async () => {
  const app = await dragMarker();
  await app.tapMarker();

  await selectOption('Blue');

  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

test('an edit of another item leaves Undo on offer', async () => {
  const app = await dragMarker();

  await app.longPressMap();

  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
});

test('a tap on the lock beside a switch opens the Paywall', async () => {
  await renderApp();
  await pressButton('Add circle');

  fireEvent.press(screen.getByLabelText('Needs Premium'));
  await advanceTime();

  expect(screen).toHavePathname('/paywall');
});
