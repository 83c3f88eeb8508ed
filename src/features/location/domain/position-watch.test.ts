import {
  createSimulatedLocation,
  DEFAULT_SIMULATED_POSITION,
  type SimulatedLocationMode,
} from '@dev/adapters/simulated-location';

import { startPositionWatch, WATCH_RETRY_DELAY_MS } from './position-watch';

function startWatch(mode: SimulatedLocationMode = 'granted') {
  const location = createSimulatedLocation({ mode, hasAnsweredPrompt: true });
  const listeners = { onPosition: jest.fn(), onUnavailable: jest.fn() };
  const stopWatch = startPositionWatch(location, listeners);
  return { location, stopWatch, ...listeners };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllTimers();
});

it.each(['disabled', 'unavailable'] as const)(
  'opens the watch again after it failed in mode %s',
  async (mode) => {
    const { location, onPosition, onUnavailable } = startWatch(mode);
    await jest.advanceTimersByTimeAsync(0);
    expect(onUnavailable).toHaveBeenCalledTimes(1);
    expect(location.getUsage().activeWatchCount).toBe(0);

    location.setMode('granted');
    await jest.advanceTimersByTimeAsync(WATCH_RETRY_DELAY_MS);

    expect(onPosition.mock.calls).toEqual([[DEFAULT_SIMULATED_POSITION]]);
    expect(location.getUsage().activeWatchCount).toBe(1);
  }
);

it('reports a watch that rejects at its start', async () => {
  const { location, onUnavailable } = startWatch();
  location.watchPosition = () => Promise.reject(new Error('Not authorized'));

  await jest.advanceTimersByTimeAsync(0);

  expect(onUnavailable).toHaveBeenCalledTimes(1);
});

it('removes a watch that opens after it was stopped', async () => {
  const { location, stopWatch, onPosition } = startWatch();
  const { watchPosition } = location;
  location.watchPosition = (...listeners) => {
    stopWatch();
    return watchPosition(...listeners);
  };

  await jest.advanceTimersByTimeAsync(0);

  expect(location.getUsage().activeWatchCount).toBe(0);
  expect(onPosition).not.toHaveBeenCalled();
});

it('cancels the retry when it is stopped', async () => {
  const { stopWatch } = startWatch('unavailable');
  await jest.advanceTimersByTimeAsync(0);

  stopWatch();

  expect(jest.getTimerCount()).toBe(0);
});
