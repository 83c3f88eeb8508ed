import { buildCircle, buildMarker } from '@test/support/item-builders';

import { computeCoverage } from './compute-coverage';

const CIRCLES = Array.from({ length: 200 }, (_, index) =>
  buildCircle({ centerLng: index / 100 })
);

/** Makes every time slice expire at its first clock check. */
function mockSlowClock(): void {
  let timeMs = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => (timeMs += 1000));
}

afterEach(() => jest.restoreAllMocks());

describe('computeCoverage', () => {
  it('covers nothing with no circle', async () => {
    const markers = [buildMarker()];
    expect(await computeCoverage([], markers)).toEqual({
      unionSquareMeters: 0,
      uncoveredMarkers: markers,
    });
  });

  it('finds no common area when circles overlap only in pairs', async () => {
    const circles = [
      [0, 0],
      [0, 0.034],
      [0.0294, 0.017],
    ].map(([centerLat, centerLng]) => buildCircle({ centerLat, centerLng }));
    expect(
      (await computeCoverage(circles.slice(1), []))!.commonArea
    ).toBeDefined();
    expect((await computeCoverage(circles, []))!.commonArea).toBeUndefined();
  });

  it('reports progress that never falls', async () => {
    mockSlowClock();
    const fractions: number[] = [];
    await computeCoverage(CIRCLES, [], {
      onProgress: (fraction) => fractions.push(fraction),
    });
    expect(fractions.length).toBeGreaterThan(10);
    expect(fractions).toEqual(
      [...fractions].sort((first, second) => first - second)
    );
  });

  it('stops at the first slice after it is cancelled', async () => {
    mockSlowClock();
    const controller = new AbortController();
    const onProgress = jest.fn(() => controller.abort());
    expect(
      await computeCoverage(CIRCLES, [], {
        signal: controller.signal,
        onProgress,
      })
    ).toBeUndefined();
    expect(onProgress).toHaveBeenCalledTimes(1);
  });
});
