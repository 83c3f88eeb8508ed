import { MemoryStorage } from '@test/support/memory-storage';

import {
  createWriteQueue,
  FIRST_RETRY_DELAY_MS,
  MAX_RETRY_DELAY_MS,
} from './write-queue';

function setUpQueue() {
  const storage = new MemoryStorage();
  const setItem = jest.spyOn(storage, 'setItem');
  const onErrorChange = jest.fn();
  const queue = createWriteQueue({ storage, onErrorChange });
  return { storage, setItem, onErrorChange, queue };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('coalesces waiting writes to one key', async () => {
  const { setItem, queue } = setUpQueue();
  queue.enqueueWrite('key', () => 'first');
  queue.enqueueWrite('key', () => 'second');
  await queue.flushWrites();
  expect(setItem.mock.calls).toEqual([['key', 'second']]);
});

test('starts a write only after the running one has finished', async () => {
  const { storage, setItem, queue } = setUpQueue();
  setItem.mockImplementationOnce(async (key, value) => {
    await new Promise((resolve) => setTimeout(resolve, 100));
    storage.entries.set(key, value);
  });
  queue.enqueueWrite('key', () => 'slow');
  await jest.advanceTimersByTimeAsync(1);
  queue.enqueueWrite('key', () => 'fast');
  await jest.advanceTimersByTimeAsync(100);
  expect(storage.entries.get('key')).toBe('fast');
});

test('removes a key whose value is null', async () => {
  const { storage, queue } = setUpQueue();
  storage.entries.set('key', 'value');
  queue.enqueueWrite('key', () => null);
  await queue.flushWrites();
  expect(storage.entries.size).toBe(0);
});

test('writes other keys after one fails', async () => {
  const { storage, queue } = setUpQueue();
  storage.shouldFailWrite = (key) => key === 'first';
  queue.enqueueWrite('first', () => '1');
  queue.enqueueWrite('second', () => '2');
  expect(await queue.flushWrites()).toBe(false);
  expect([...storage.entries]).toEqual([['second', '2']]);
  expect(queue.hasFailedWrite('first')).toBe(true);
  expect(queue.hasFailedWrite('second')).toBe(false);
});

test('reports a failure once, and its end after a retry succeeds', async () => {
  const { storage, onErrorChange, queue } = setUpQueue();
  storage.shouldFailWrite = () => true;
  queue.enqueueWrite('key', () => 'value');
  await jest.advanceTimersByTimeAsync(10 * MAX_RETRY_DELAY_MS);
  storage.shouldFailWrite = () => false;
  await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);
  expect(storage.entries.get('key')).toBe('value');
  expect(onErrorChange.mock.calls).toEqual([[true], [false]]);
  expect(jest.getTimerCount()).toBe(0);
});

test('doubles the delay between retries', async () => {
  const { storage, setItem, queue } = setUpQueue();
  storage.shouldFailWrite = () => true;
  queue.enqueueWrite('key', () => 'value');
  await jest.advanceTimersByTimeAsync((1 + 2 + 4) * FIRST_RETRY_DELAY_MS);
  expect(setItem).toHaveBeenCalledTimes(4);
});

test('does not retry a failed value over a newer one', async () => {
  const { storage, setItem, queue } = setUpQueue();
  setItem.mockImplementationOnce(async () => {
    queue.enqueueWrite('key', () => 'new');
    throw new Error('Write of key failed');
  });
  queue.enqueueWrite('key', () => 'old');
  await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);
  expect(storage.entries.get('key')).toBe('new');
});
