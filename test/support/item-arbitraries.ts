import { ItemGenerator } from '@dev/adapters/seed-items-generator';
import fc from 'fast-check';

import type { LatLng } from '@/core/geo/lat-lng';
import { getDestination } from '@/core/geo/sphere';
import { createItemIndex } from '@/features/map/domain/item-index';
import type { MapItem } from '@/features/map/domain/models/map-item';

const createDegreesArbitrary = (limit: number) =>
  fc.oneof(
    fc.integer({ min: -limit * 1e6, max: limit * 1e6 }).map((n) => n / 1e6),
    fc.constantFrom(0, limit, -limit, limit - 0.01, 0.01 - limit)
  );

/** Favours the poles, the equator and the antimeridian. */
export const positionArbitrary: fc.Arbitrary<LatLng> = fc.record({
  lat: createDegreesArbitrary(90),
  lng: createDegreesArbitrary(180),
});

export interface ItemDataset {
  readonly center: LatLng;
  readonly spreadMeters: number;
  readonly items: MapItem[];
  /** Positions distributed like the items. */
  readonly positions: LatLng[];
}

/** Markers and circles of mixed radii, 100 m to a whole globe across. */
export const itemDatasetArbitrary: fc.Arbitrary<ItemDataset> = fc
  .record({
    center: positionArbitrary,
    spreadMeters: fc.constantFrom(100, 2e4, 1e6, 2e7),
    itemCount: fc.constantFrom(0, 1, 40, 299, 700, 3000),
    seed: fc.integer({ min: 1e6, max: 2 ** 30 }),
  })
  .map(({ center, spreadMeters, itemCount, seed }) => {
    const generator = new ItemGenerator(seed);
    const getPosition = (): LatLng =>
      generator.getRandom() < 0.03
        ? center
        : getDestination(
            center,
            spreadMeters * generator.getRandom(),
            360 * generator.getRandom()
          );
    const maxRadiusKm = Math.min(8000, spreadMeters / 1000);
    const items = Array.from({ length: itemCount }, (_, index) =>
      generator.createItem(
        getPosition(),
        index % 4 === 0
          ? undefined
          : generator.getRadiusKm(
              Math.max(0.001, maxRadiusKm / 300),
              maxRadiusKm
            )
      )
    );
    const positions = Array.from({ length: 4 }, getPosition);
    return { center, spreadMeters, items, positions };
  });

export function buildIndex(items: readonly MapItem[]) {
  const index = createItemIndex();
  items.forEach(index.addItem);
  return index;
}
