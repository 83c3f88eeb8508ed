import type { KeyValueStorage } from '@/core/storage/key-value-storage';

/** Returns `storage` with the fault of the preview's `?storage=` option. */
export function applyStorageFault(
  storage: KeyValueStorage,
  fault: string | null
): KeyValueStorage {
  const reject = (): Promise<never> =>
    Promise.reject(new Error(`Simulated storage fault: ${fault}`));

  switch (fault) {
    case 'full':
      return { ...storage, setItem: reject };
    case 'unreadable':
      return { ...storage, getAllKeys: reject, getItem: reject };
    case 'stalled':
      return { ...storage, getAllKeys: () => new Promise(() => undefined) };
    default:
      return storage;
  }
}
