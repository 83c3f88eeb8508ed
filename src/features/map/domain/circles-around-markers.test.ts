import { randomUUID } from 'node:crypto';

import { buildMarker } from '@test/support/item-builders';

import { createCirclesAroundMarkers } from './circles-around-markers';

const radius = { radiusValue: '2', unit: 'km' } as const;
const options = { radius, firstZIndex: 7, generateId: randomUUID };

it("stacks circles with each marker's position, label and colour", async () => {
  const marker = buildMarker({ label: 'Depot', lat: 1, lng: 2 });

  const circles = await createCirclesAroundMarkers(
    [marker, buildMarker()],
    options
  );

  expect(circles).toMatchObject([
    {
      ...radius,
      label: 'Depot',
      color: marker.color,
      centerLat: 1,
      centerLng: 2,
      zIndex: 7,
    },
    { ...radius, zIndex: 8 },
  ]);
});

it('gives a circle the current time, not that of its marker', async () => {
  const createdAt = '2030-05-06T07:08:09.000Z';
  jest.useFakeTimers({ now: new Date(createdAt) });

  const circles = await createCirclesAroundMarkers([buildMarker()], options);

  expect(circles).toMatchObject([{ createdAt }]);
});
