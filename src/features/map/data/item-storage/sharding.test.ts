import { buildCircle, buildMarker } from '@test/support/item-builders';
import { MemoryStorage } from '@test/support/memory-storage';
import {
  openItemStore,
  readStoredItems,
  writeStoredItems,
} from '@test/support/stored-items';

import { MAX_LABEL_LENGTH } from '../../domain/models/map-item';
import { MAX_SHARD_RECORD_COUNT } from './shard-table';

const createSequentialId = (index: number) =>
  `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;

test('writes one shard of under 100 KB for one edit among 100,000 items', async () => {
  const storage = new MemoryStorage();
  const markers = Array.from({ length: 100_000 }, () => buildMarker());
  await writeStoredItems(storage, markers);
  const { applyChange, flushWrites } = (
    await openItemStore(storage)
  ).getState();
  const setItem = jest.spyOn(storage, 'setItem');

  await applyChange({ savedItems: [{ ...markers[0]!, label: 'Edited' }] });
  await flushWrites();

  expect(setItem).toHaveBeenCalledTimes(1);
  expect(Buffer.byteLength(setItem.mock.calls[0]![1])).toBeLessThan(100_000);
});

test('keeps values under 300 KB for the largest records with one id prefix', async () => {
  const storage = new MemoryStorage();
  const circles = Array.from({ length: 20_000 }, (_, index) =>
    buildCircle({
      id: createSequentialId(index),
      label: '\u0001'.repeat(MAX_LABEL_LENGTH),
      centerLat: -0.0000012345678901234567,
      centerLng: -0.0000012345678901234567,
      radiusValue: '26399999.999',
      unit: 'ft',
      zIndex: Number.MAX_SAFE_INTEGER,
      updatedAt: '2026-02-01T00:00:00.000Z',
    })
  );
  await (await openItemStore(storage)).getState().importItems(circles);

  const sizes = [...storage.entries.values()].map((value) =>
    Buffer.byteLength(value)
  );
  expect(Math.max(...sizes)).toBeLessThan(300_000);
  expect(await readStoredItems(storage)).toHaveLength(circles.length);
});

test('fills a shard from an earlier launch before it opens another', async () => {
  const storage = new MemoryStorage();
  const markers = Array.from(
    { length: 2 * MAX_SHARD_RECORD_COUNT },
    (_, index) => buildMarker({ id: createSequentialId(index) })
  );
  await writeStoredItems(storage, markers.slice(0, 700));
  await writeStoredItems(storage, markers.slice(700));
  expect(storage.entries.size).toBe(2);
  expect(await readStoredItems(storage)).toEqual(markers);
});

test('removes the key of a shard that becomes empty', async () => {
  const storage = new MemoryStorage();
  const marker = buildMarker();
  await writeStoredItems(storage, [marker]);
  const { applyChange, flushWrites } = (
    await openItemStore(storage)
  ).getState();
  await applyChange({ deletedIds: [marker.id] });
  await flushWrites();
  expect(storage.entries.size).toBe(0);
});

test('opens a shard under an unused key after an earlier one was removed', async () => {
  const storage = new MemoryStorage();
  const markers = Array.from(
    { length: 2 * MAX_SHARD_RECORD_COUNT },
    (_, index) => buildMarker({ id: createSequentialId(index) })
  );
  await writeStoredItems(storage, markers);
  storage.entries.delete('items/v1/shard/00-0');
  await writeStoredItems(storage, markers.slice(0, 1));
  expect(await readStoredItems(storage)).toHaveLength(
    MAX_SHARD_RECORD_COUNT + 1
  );
});
