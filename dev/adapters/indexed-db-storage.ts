import { createStore, del, get, keys, set } from 'idb-keyval';

import type { KeyValueStorage } from '@/core/storage/key-value-storage';

/** The preview's storage. `localStorage` holds only about 5 MB. */
export function createIndexedDbStorage(): KeyValueStorage {
  const store = createStore('ringmark', 'key-value');
  return {
    getAllKeys: () => keys<string>(store),
    getItem: async (key) => (await get<string>(key, store)) ?? null,
    setItem: (key, value) => set(key, value, store),
    removeItem: (key) => del(key, store),
  };
}
