import { MemoryStorage } from '@test/support/memory-storage';
import { openItemStore, readStoredItems } from '@test/support/stored-items';

import { createNotificationStore } from '@/core/notifications/notification-store';

// Released data. Add a fixture for a new format; never edit this one.
import fixture from './fixtures/format-1.json';

const getTimestamp = (minute: string) => `2026-03-01T09:${minute}:00.000Z`;
const getTimestamps = (minute: string) => ({
  createdAt: getTimestamp(minute),
  updatedAt: getTimestamp(minute),
});

const EXPECTED_ITEMS = [
  {
    kind: 'circle',
    id: '0a1b2c3d-0000-4000-8000-000000000001',
    label: 'Delivery zone',
    centerLat: 37.79,
    centerLng: -122.245,
    radiusValue: '12',
    unit: 'km',
    color: '#E5484D',
    followsLocation: true,
    zIndex: 1,
    createdAt: getTimestamp('00'),
    updatedAt: '2026-03-02T10:30:00.000Z',
  },
  {
    kind: 'marker',
    id: '0a1b2c3d-0000-4000-8000-000000000002',
    label: null,
    lat: -90,
    lng: 180,
    color: '#8E4EC6',
    ...getTimestamps('05'),
  },
  {
    kind: 'circle',
    id: '0a1b2c3d-0000-4000-8000-000000000003',
    label: null,
    centerLat: 51.5,
    centerLng: -0.12,
    radiusValue: '26400000',
    unit: 'ft',
    color: '#2B303B',
    followsLocation: false,
    zIndex: 2,
    ...getTimestamps('10'),
  },
  {
    kind: 'marker',
    id: 'f3000000-0000-4000-8000-000000000004',
    label: 'Café "Zoë" 東京 📍',
    lat: 35.681236,
    lng: 139.767125,
    color: '#F76B15',
    ...getTimestamps('15'),
  },
  {
    kind: 'circle',
    id: 'f3000000-0000-4000-8000-000000000005',
    label: 'Imported',
    centerLat: -33.95,
    centerLng: 151.14,
    radiusValue: '0.125',
    unit: 'mi',
    color: '#2563EB',
    followsLocation: false,
    zIndex: 3,
    ...getTimestamps('15'),
  },
];

function loadFixture(): MemoryStorage {
  const storage = new MemoryStorage();
  for (const [key, value] of Object.entries(fixture))
    storage.entries.set(key, value);
  return storage;
}

test('reads every item of format version 1', async () => {
  expect(await readStoredItems(loadFixture())).toEqual(EXPECTED_ITEMS);
});

test('opens format version 1 with no warning and loses nothing', async () => {
  const storage = loadFixture();
  const notificationStore = createNotificationStore();
  const store = await openItemStore(storage, notificationStore);
  await store.getState().flushWrites();
  expect(store.getState()).toMatchObject({
    status: 'ready',
    circleCount: 3,
    markerCount: 2,
  });
  expect(notificationStore.getState().confirmations).toEqual([]);
  expect(await readStoredItems(storage)).toEqual(EXPECTED_ITEMS);
});

// A stored colour is a hex value, so dropping a swatch would drop its items.
test.each(
  'E5484D F76B15 F5B800 7CB518 23A26D 0FA3A3 22A7F0 2563EB 8E4EC6 E93D94 9A6840 2B303B'.split(
    ' '
  )
)('reads the version 1 colour #%s', async (hex) => {
  const storage = new MemoryStorage();
  const key = 'items/v1/shard/0a-1';
  storage.entries.set(key, fixture[key].replace('2B303B', hex));
  expect(await readStoredItems(storage)).toMatchObject([{ color: `#${hex}` }]);
});
