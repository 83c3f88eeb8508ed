import { buildCircle, buildMarker } from '@test/support/item-builders';
import { MemoryStorage } from '@test/support/memory-storage';
import {
  openItemStore,
  readStoredItems,
  writeStoredItems,
} from '@test/support/stored-items';

import { MAX_SMALL_CHANGE_SIZE } from '../../domain/item-index/item-editor';
import type { MapItem } from '../../domain/models/map-item';

const MARKERS = Array.from({ length: MAX_SMALL_CHANGE_SIZE + 1 }, () =>
  buildMarker()
);
const CIRCLE = buildCircle({ followsLocation: true });
const ITEMS = [...MARKERS, CIRCLE];
const DELETE_ALL = { deletedIds: ITEMS.map(({ id }) => id) };

const indexById = (items: readonly MapItem[]) =>
  Object.fromEntries(items.map((item) => [item.id, item]));

async function setUpStore(initialItems: readonly MapItem[] = ITEMS) {
  const storage = new MemoryStorage();
  await writeStoredItems(storage, initialItems);
  const store = await openItemStore(storage);
  // Each clock reading advances, so that a large change yields repeatedly.
  let nowMs = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => (nowMs += 10));

  async function expectItems(expected: readonly MapItem[]): Promise<void> {
    const { items, flushWrites } = store.getState();
    await flushWrites();
    const itemsInMemory = [...items.getCircles(), ...items.getMarkers()];
    expect(indexById(itemsInMemory)).toEqual(indexById(expected));
    expect(indexById(await readStoredItems(storage))).toEqual(
      indexById(expected)
    );
  }
  return { ...store.getState(), expectItems };
}

afterEach(() => jest.restoreAllMocks());

test('reports progress during a large change', async () => {
  const { applyChange } = await setUpStore();
  const onProgress = jest.fn();
  await applyChange(DELETE_ALL, onProgress);
  expect(onProgress.mock.calls.length).toBeGreaterThan(1);
});

test('restores everything by an Undo straight after a large change', async () => {
  const { applyChange, expectItems } = await setUpStore();
  await applyChange(await applyChange(DELETE_ALL));
  await expectItems(ITEMS);
});

test('runs overlapping large changes in call order', async () => {
  const { applyChange, expectItems } = await setUpStore();
  await Promise.all([
    applyChange(DELETE_ALL),
    applyChange({ savedItems: [...MARKERS].reverse() }),
  ]);
  await expectItems(MARKERS);
});

test('lets an edit during a large change win over it', async () => {
  const { applyChange, expectItems } = await setUpStore();
  const editedItems = [MARKERS[0]!, CIRCLE].map((item) => ({
    ...item,
    label: 'Edited',
  }));
  const onProgress = jest
    .fn()
    .mockImplementationOnce(() => applyChange({ savedItems: editedItems }));
  await applyChange(DELETE_ALL, onProgress);
  await expectItems(editedItems);
});

test('restores the last followed position of a circle deleted in a large change', async () => {
  const { applyChange, stageItems, expectItems } = await setUpStore();
  const movedCircle = { ...CIRCLE, centerLat: 52 };
  const reverseChange = await applyChange(DELETE_ALL, () =>
    stageItems([movedCircle])
  );
  await expectItems([]);
  await applyChange(reverseChange);
  await expectItems([...MARKERS, movedCircle]);
});

test('does not import an id that was deleted after the import was called', async () => {
  const { applyChange, importItems, expectItems } = await setUpStore([CIRCLE]);
  await Promise.all([
    importItems(ITEMS),
    applyChange({ deletedIds: [CIRCLE.id] }),
  ]);
  await expectItems(MARKERS);
});
