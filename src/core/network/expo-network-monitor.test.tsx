import { mockAppState } from '@test/support/app-state';
import * as Network from 'expo-network';

import { createExpoNetworkMonitor } from './expo-network-monitor';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

const networkModule = jest.mocked(Network);
const flushPromises = () => jest.advanceTimersByTimeAsync(0);

function subscribeToMonitor(initialState: Promise<Network.NetworkState>) {
  const [listener, remove] = [jest.fn(), jest.fn()];
  const emitAppState = mockAppState();
  networkModule.addNetworkStateListener.mockClear().mockReturnValue({ remove });
  networkModule.getNetworkStateAsync.mockReturnValue(initialState);
  const unsubscribe = createExpoNetworkMonitor().subscribe(listener);
  const [emitState] = networkModule.addNetworkStateListener.mock.calls[0];
  return { listener, remove, unsubscribe, emitState, emitAppState };
}

beforeEach(() => jest.useFakeTimers());

it.each([
  [{ isConnected: false, isInternetReachable: false }, true],
  [{ isConnected: true, isInternetReachable: false }, true],
  [{ isConnected: true, isInternetReachable: true }, false],
  [{}, false],
])('reports %j as isOffline %s', async (state, expectedIsOffline) => {
  const { listener } = subscribeToMonitor(Promise.resolve(state));

  await flushPromises();

  expect(listener.mock.calls).toEqual([[expectedIsOffline]]);
});

it('discards the first query when an event arrives before it', async () => {
  const { listener, emitState } = subscribeToMonitor(
    Promise.resolve({ isInternetReachable: false })
  );

  emitState({ isInternetReachable: true });
  await flushPromises();

  expect(listener.mock.calls).toEqual([[false]]);
});

it('reports events after a failed query', async () => {
  const { listener, emitState } = subscribeToMonitor(
    Promise.reject(new Error('Unable to access network information'))
  );
  await flushPromises();

  emitState({ isInternetReachable: false });

  expect(listener.mock.calls).toEqual([[true]]);
});

it('queries again on return to the foreground', async () => {
  const { listener, emitAppState } = subscribeToMonitor(
    Promise.resolve({ isInternetReachable: false })
  );
  await flushPromises();
  networkModule.getNetworkStateAsync.mockResolvedValue({
    isInternetReachable: true,
  });

  emitAppState('active');
  await flushPromises();

  expect(listener.mock.calls).toEqual([[true], [false]]);
});

it('reports nothing after it is unsubscribed', async () => {
  const { listener, remove, unsubscribe, emitAppState } = subscribeToMonitor(
    Promise.resolve({})
  );

  unsubscribe();
  emitAppState('active');
  await flushPromises();

  expect(listener).not.toHaveBeenCalled();
  expect(remove).toHaveBeenCalledTimes(1);
});
