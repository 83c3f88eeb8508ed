import { DEFAULT_SIMULATED_POSITION } from '@dev/adapters/simulated-location';
import {
  flushPromises,
  startLocationServices,
} from '@test/support/location-harness';

beforeEach(() => jest.useFakeTimers());

it('shares one prompt between concurrent requests', async () => {
  const app = await startLocationServices({ hasAnsweredPrompt: false });
  const { requestPosition } = app.locationStore.getState();

  const positions = await Promise.all([requestPosition(), requestPosition()]);

  expect(positions).toEqual(Array(2).fill(DEFAULT_SIMULATED_POSITION));
  expect(app.location.getUsage().promptCount).toBe(1);
});

it.each(['inactive', 'background'] as const)(
  'completes a request whose prompt makes the app %s',
  async (status) => {
    const app = await startLocationServices({ hasAnsweredPrompt: false });
    const { requestPermission } = app.location;
    app.location.requestPermission = async () => {
      await app.changeAppState(status);
      const permission = await requestPermission();
      await app.changeAppState('active');
      return permission;
    };

    const position = await app.locationStore.getState().requestPosition();

    expect(position).toEqual(DEFAULT_SIMULATED_POSITION);
    expect(app.locationStore.getState().hasPermission).toBe(true);
  }
);

it('tells the user when the system settings cannot be opened', async () => {
  const app = await startLocationServices({ mode: 'denied' });
  app.location.openSystemSettings = () =>
    Promise.reject(new Error('No handler'));
  await app.locationStore.getState().requestPosition();

  app.getNotifications().answerConfirmation(true);
  await flushPromises();

  expect(app.getNotifications().snackbar?.message.key).toBe(
    'location.openSettingsFailed'
  );
});
