import {
  createSimulatedLocation,
  DEFAULT_SIMULATED_POSITION,
} from '@dev/adapters/simulated-location';
import { err, ok } from 'neverthrow';

import { locateDevice, POSITION_TIMEOUT_MS } from './locate-device';

beforeEach(() => jest.useFakeTimers());

it.each(['granted', 'approximate'] as const)(
  'returns the position when the prompt is answered with %s',
  async (mode) => {
    const location = createSimulatedLocation({ mode });

    const result = await locateDevice(location, jest.fn());

    expect(result).toEqual(ok(DEFAULT_SIMULATED_POSITION));
    expect(location.getUsage().promptCount).toBe(1);
  }
);

it('does not prompt again for an approximate permission', async () => {
  const location = createSimulatedLocation({
    mode: 'approximate',
    hasAnsweredPrompt: true,
  });

  await locateDevice(location, jest.fn());

  expect(location.getUsage().promptCount).toBe(0);
});

it('returns denied when the prompt is refused', async () => {
  const location = createSimulatedLocation({ mode: 'denied' });

  expect(await locateDevice(location, jest.fn())).toEqual(err('denied'));
});

it('returns unavailable without a prompt when services are off', async () => {
  const location = createSimulatedLocation({ mode: 'disabled' });

  expect(await locateDevice(location, jest.fn())).toEqual(err('unavailable'));
  expect(location.getUsage().promptCount).toBe(0);
});

it.each([
  'hasServicesEnabled',
  'getPermission',
  'requestPermission',
  'getCurrentPosition',
] as const)('returns unavailable when %s rejects', async (methodName) => {
  const location = createSimulatedLocation();
  jest.spyOn(location, methodName).mockRejectedValue(new Error('Native error'));

  expect(await locateDevice(location, jest.fn())).toEqual(err('unavailable'));
});

it('reports the permission before the position arrives', async () => {
  const onPermission = jest.fn();

  void locateDevice(createSimulatedLocation({ mode: 'pending' }), onPermission);
  await jest.advanceTimersByTimeAsync(0);

  expect(onPermission).toHaveBeenCalledWith('precise');
});

it('returns unavailable after the timeout', async () => {
  const location = createSimulatedLocation({ mode: 'pending' });

  const request = locateDevice(location, jest.fn());
  await jest.advanceTimersByTimeAsync(POSITION_TIMEOUT_MS);

  expect(await request).toEqual(err('unavailable'));
});

it('does not count the time at the prompt towards the timeout', async () => {
  const location = createSimulatedLocation();
  const { requestPermission } = location;
  location.requestPermission = async () => {
    await new Promise((resolve) =>
      setTimeout(resolve, 2 * POSITION_TIMEOUT_MS)
    );
    return requestPermission();
  };

  const request = locateDevice(location, jest.fn());
  await jest.advanceTimersByTimeAsync(2 * POSITION_TIMEOUT_MS);

  expect(await request).toEqual(ok(DEFAULT_SIMULATED_POSITION));
});
