import type { KeyValueStorage } from '@/core/storage/key-value-storage';
import { createItemRepository } from '@/features/map/data/item-storage';
import { SHARD_KEY_PREFIX } from '@/features/map/data/item-storage/storage-keys';
import type { MapItem } from '@/features/map/domain/models/map-item';
import { SWATCH_COLORS } from '@/features/map/domain/models/swatch';

import { ItemGenerator } from './seed-items-generator';

const RANDOM_SEED = 20_260_101;
const LARGE_ITEM_COUNT = 100_000;
const MAST_COUNT = 2000;

const { red, orange, green, blue, purple } = SWATCH_COLORS;

/** Oldest first. A marker has no radius. */
const SAMPLE_ROWS = [
  ['Warehouse', green, 37.575, -122.04, undefined],
  ['Airport hotel', blue, 37.665, -122.43, undefined],
  [null, purple, 37.75, -122.17, undefined],
  ['Campus kiosk', orange, 37.865, -122.27, undefined],
  ['South depot', green, 37.6, -122.08, 13],
  ['Walk-in range', blue, 37.7, -122.44, 8],
  ['Delivery zone', red, 37.79, -122.245, 12],
] as const;

/** Fills `storage` with generated items, unless it already holds some. */
export async function seedItems(
  storage: KeyValueStorage,
  seed: 'sample' | 'large'
): Promise<void> {
  const keys = await storage.getAllKeys();
  if (keys.some((key) => key.startsWith(SHARD_KEY_PREFIX))) return;

  const generator = new ItemGenerator(RANDOM_SEED);
  const repository = createItemRepository({
    storage,
    generateId: () => generator.createId(),
  });
  const result = await repository.loadItems(() => {});
  if (result.isErr()) return;

  const { writer } = result.value;
  const createItems = seed === 'sample' ? createSampleItems : createLargeItems;
  for (const item of createItems(generator)) writer.saveItem(item);
  await writer.flushWrites();
}

function createSampleItems(generator: ItemGenerator): MapItem[] {
  return SAMPLE_ROWS.map(([label, color, lat, lng, radiusKm]) =>
    generator.createItem({ lat, lng }, radiusKm, label, color)
  );
}

/** Masts and a fifth of the markers are in the bay; circles are elsewhere. */
function createLargeItems(generator: ItemGenerator): MapItem[] {
  return Array.from({ length: LARGE_ITEM_COUNT }, (_, index) => {
    if (index < MAST_COUNT) {
      return generator.createItem(
        generator.getCityPosition(),
        generator.getRadiusKm(0.1, 0.5),
        `Mast ${index + 1}`
      );
    }
    if (index % 5 === 0)
      return generator.createItem(generator.getCityPosition());
    return generator.createItem(
      generator.getWorldPosition(),
      index % 5 === 1 ? generator.getRadiusKm(0.1, 50) : undefined
    );
  });
}
