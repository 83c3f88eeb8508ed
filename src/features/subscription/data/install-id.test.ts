import { MemoryStorage } from '@test/support/memory-storage';

import { createInstallIdSource, INSTALL_ID_KEY } from './install-id';

function createSource(storage: MemoryStorage) {
  let idCount = 0;
  return createInstallIdSource(storage, () => `id-${++idCount}`);
}

it('generates and saves one id for concurrent callers', async () => {
  const storage = new MemoryStorage();
  const getInstallId = createSource(storage);

  const ids = await Promise.all([getInstallId(), getInstallId()]);

  expect(ids).toEqual(['id-1', 'id-1']);
  expect(storage.entries.get(INSTALL_ID_KEY)).toBe('id-1');
});

it('keeps the stored id after a failed read, and reads it again', async () => {
  const storage = new MemoryStorage();
  storage.entries.set(INSTALL_ID_KEY, 'stored');
  const getInstallId = createSource(storage);

  storage.shouldFailRead = () => true;
  expect(await getInstallId()).toBeUndefined();

  storage.shouldFailRead = () => false;
  expect(await getInstallId()).toBe('stored');
});

it('returns no id that it could not save', async () => {
  const storage = new MemoryStorage();
  storage.shouldFailWrite = () => true;

  expect(await createSource(storage)()).toBeUndefined();
});
