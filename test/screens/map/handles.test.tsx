import { buildCircle } from '@test/support/item-builders';
import { renderApp } from '@test/support/render-app';
import { runAction } from '@test/support/user-actions';
import * as Haptics from 'expo-haptics';
import { screen } from 'expo-router/testing-library';

afterEach(() => jest.restoreAllMocks());

async function startEdgeDrag() {
  const app = await renderApp({ items: [buildCircle()] });
  await app.tapMap();
  const getHandle = () =>
    screen.getByTestId('edge-handle', { includeHiddenElements: true });
  const sendTouch = (handlerName: string, pageX: number) =>
    runAction(() =>
      getHandle().props[handlerName]({ nativeEvent: { pageX, pageY: 0 } })
    );
  await sendTouch('onResponderGrant', 0);
  return { app, sendTouch };
}

test('a snap to a new radius plays a haptic', async () => {
  const { sendTouch } = await startEdgeDrag();
  const playSelection = jest.spyOn(Haptics, 'selectionAsync');

  await sendTouch('onResponderMove', 42);

  expect(playSelection).toHaveBeenCalledTimes(1);
});

test('a camera move in mid-drag restores the saved circle', async () => {
  const { app, sendTouch } = await startEdgeDrag();
  await sendTouch('onResponderMove', 42);
  expect(app.map.props.circles).toMatchObject([{ radiusMeters: 3000 }]);

  await runAction(() => app.map.props.onCameraMoveStart());

  expect(app.map.props.circles).toMatchObject([{ radiusMeters: 2000 }]);
});
