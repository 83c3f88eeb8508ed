import { buildMarker } from '@test/support/item-builders';
import { MemoryStorage } from '@test/support/memory-storage';
import { readStoredItems, writeStoredItems } from '@test/support/stored-items';

import { seedItems } from './seed-items';

test.each([
  ['sample', 7],
  ['large', 100_000],
] as const)('stores the %s seed with %i items', async (seed, itemCount) => {
  const storage = new MemoryStorage();
  await seedItems(storage, seed);
  expect((await readStoredItems(storage)).length).toBe(itemCount);
});

test('leaves a storage that has items unchanged', async () => {
  const storage = new MemoryStorage();
  const marker = buildMarker();
  await writeStoredItems(storage, [marker]);
  await seedItems(storage, 'sample');
  expect(await readStoredItems(storage)).toEqual([marker]);
});
