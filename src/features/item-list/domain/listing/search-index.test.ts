import { buildCircle, buildMarker } from '@test/support/item-builders';
import fc from 'fast-check';

import type { MapItem } from '@/features/map/domain/models/map-item';

import { buildSearchIndex, searchItems, type SortOrder } from './search-index';

const getTitle = (item: MapItem) => item.label ?? 'Marker';

async function listTitles(items: MapItem[], sortOrder: SortOrder, query = '') {
  const origin = { lat: 0, lng: 179 };
  const index = await buildSearchIndex(items, { sortOrder, origin, getTitle });
  return searchItems(index, query).map(getTitle);
}

const buildMarkers = (...labels: (string | null)[]) =>
  labels.map((label) => buildMarker({ label }));

describe('searchItems', () => {
  it.each([
    ['CAFE', 'Café Luna'],
    ['café', 'CAFE'],
    ['caf\u00e9', 'Cafe\u0301'],
    ['strasse', 'Hauptstraße'],
    ['lodz', 'Łódź'],
    ['istanbul', 'İstanbul'],
    ['tromso', 'Tromsø'],
    ['οδος', 'ΟΔΌΣ'],
    ["joe's", 'Joe’s'],
    ['東京', '東京タワー'],
    [' (a.b) ', 'Lot (a.b)'],
  ])('finds "%s" in "%s"', async (query, label) => {
    expect(
      await listTitles(buildMarkers('Other', label), 'name', query)
    ).toEqual([label]);
  });

  it('finds an unlabelled item by the title that it shows', async () => {
    expect(
      await listTitles(buildMarkers('Depot', null), 'name', 'mark')
    ).toEqual(['Marker']);
  });

  it('matches a filter over each title', () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(fc.stringMatching(/^[ab]{1,5}$/), { maxLength: 30 }),
        fc.stringMatching(/^[ab]{1,3}$/),
        async (labels, query) => {
          expect(
            await listTitles(buildMarkers(...labels), 'name', query)
          ).toEqual(labels.filter((label) => label.includes(query)).sort());
        }
      ),
      { seed: 1 }
    ));
});

describe('buildSearchIndex', () => {
  it('sorts by name with numbers by value and unlabelled items last', async () => {
    const items = buildMarkers(
      null,
      'Zoo',
      'Mast 100',
      'mast 9',
      'Mast 010',
      'Mast A',
      'Église'
    );
    expect(await listTitles(items, 'name')).toEqual([
      'Église',
      'mast 9',
      'Mast 010',
      'Mast 100',
      'Mast A',
      'Zoo',
      'Marker',
    ]);
  });

  it('sorts by newest, and items of one import by name', async () => {
    const newest = buildMarker({
      label: 'New',
      createdAt: '2026-02-01T00:00:00.000Z',
    });
    expect(
      await listTitles([...buildMarkers('Mast 10', 'Mast 2'), newest], 'newest')
    ).toEqual(['New', 'Mast 2', 'Mast 10']);
  });

  it('sorts by distance across the antimeridian', async () => {
    const items = [
      buildMarker({ label: 'Far', lat: 0, lng: 170 }),
      buildCircle({ label: 'Near', centerLat: 0, centerLng: -179 }),
    ];
    expect(await listTitles(items, 'distance')).toEqual(['Near', 'Far']);
  });
});
