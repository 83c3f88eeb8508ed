import { buildMarker, LONDON } from '@test/support/item-builders';

import { createItemListStore, type IndexRequest } from './item-list-store';

function buildRequest(overrides: Partial<IndexRequest> = {}): IndexRequest {
  return {
    kind: 'marker',
    items: [buildMarker()],
    sortOrder: 'name',
    origin: LONDON,
    getTitle: jest.fn(() => 'Marker'),
    ...overrides,
  };
}

describe('requestIndex', () => {
  it.each([
    ['name', 1],
    ['distance', 2],
  ] as const)(
    'after the map moved, has sorted by %s %d times',
    async (sortOrder, expectedCount) => {
      const { requestIndex } = createItemListStore().getState();
      const request = buildRequest({ sortOrder });
      await requestIndex(request);
      await requestIndex({ ...request, origin: { lat: 0, lng: 0 } });
      expect(request.getTitle).toHaveBeenCalledTimes(expectedCount);
    }
  );

  it('builds only the last of the requests that waited', async () => {
    const store = createItemListStore();
    const requests = [buildRequest(), buildRequest(), buildRequest()];
    await Promise.all(requests.map(store.getState().requestIndex));
    expect(requests[1].getTitle).not.toHaveBeenCalled();
    expect(store.getState().results.marker?.request).toBe(requests[2]);
  });
});
