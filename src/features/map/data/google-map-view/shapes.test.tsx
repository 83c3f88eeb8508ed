import { LONDON } from '@test/support/item-builders';
import {
  getNativeMap,
  getNativeViews,
  renderGoogleMap,
  sendNativeEvent,
} from '@test/support/render-google-map';
import { PixelRatio, Platform } from 'react-native';

import { getCircleOutline } from '@/core/geo/circle-outline';

import type { CircleOverlay } from '../../domain/map-view';

const CIRCLE: CircleOverlay = {
  id: 'circle-1',
  center: LONDON,
  radiusMeters: 2000,
  strokeColor: '#E5484D',
  strokeWidth: 2,
  fillColor: '#E5484D29',
  zIndex: 1,
  isLive: false,
};
const LIVE_CIRCLE = { ...CIRCLE, isLive: true };
const POLAR_CIRCLE = { ...CIRCLE, radiusMeters: 5_000_000 };
const CHANGES: Partial<CircleOverlay>[] = [
  { center: { lat: 1, lng: 2 } },
  { radiusMeters: 3000 },
  { strokeColor: '#2563EB' },
  { strokeWidth: 3 },
  { fillColor: '#E5484D00' },
];

const getCircle = () => getNativeViews('Circle')[0]!;
const getPolygonFills = () =>
  getNativeViews('Polygon').map(({ props }) => props.fillColor);
const buildArea = (radiusMeters: number) => ({
  outline: getCircleOutline(LONDON, radiusMeters, 90),
  strokeColor: '#4F46E5',
  fillColor: '#4F46E540',
});

describe('circles', () => {
  it('draws a circle that does not take taps', async () => {
    await renderGoogleMap({ circles: [CIRCLE] });
    expect(getCircle().props).toMatchObject({
      center: { latitude: 51.5, longitude: -0.12 },
      radius: 2000,
      strokeColor: '#E5484D',
      fillColor: '#E5484D29',
    });
    expect(getCircle().props.tappable).toBeUndefined();
  });

  it('scales the stroke by the density on Android only', async () => {
    jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
    await renderGoogleMap({ circles: [CIRCLE] });
    expect(getCircle().props.strokeWidth).toBe(
      Platform.select({ ios: 2, android: 6 })
    );
  });

  it('passes a transparent colour for no fill', async () => {
    await renderGoogleMap({
      circles: [{ ...POLAR_CIRCLE, fillColor: '#E5484D00' }],
    });
    expect(getCircle().props.fillColor).toBe('#E5484D00');
    expect(getPolygonFills()).toEqual([]);
  });

  it.each(CHANGES)(
    'replaces the view of a saved circle for %j',
    async (changes) => {
      const { updateProps } = await renderGoogleMap({ circles: [CIRCLE] });
      const firstView = getCircle();
      await updateProps({ circles: [{ ...CIRCLE, ...changes }] });
      expect(getCircle() === firstView).toBe(false);
    }
  );

  it.each(CHANGES)(
    'keeps the view of a live circle for %j',
    async (changes) => {
      const { updateProps } = await renderGoogleMap({ circles: [LIVE_CIRCLE] });
      const firstView = getCircle();
      const firstProps = firstView.props;
      await updateProps({ circles: [{ ...LIVE_CIRCLE, ...changes }] });
      expect(getCircle() === firstView).toBe(true);
      expect(getCircle().props).not.toEqual(firstProps);
    }
  );

  it('never changes the zIndex of a mounted view', async () => {
    const { updateProps } = await renderGoogleMap({ circles: [LIVE_CIRCLE] });
    const firstView = getCircle();
    await updateProps({ circles: [{ ...LIVE_CIRCLE, zIndex: 2 }] });
    expect(getCircle() === firstView).toBe(false);
  });

  it('replaces a live circle when the map is attached again', async () => {
    await renderGoogleMap({ circles: [LIVE_CIRCLE] });
    const firstView = getCircle();
    await sendNativeEvent(getNativeMap(), 'onMapReady');
    expect(getCircle() === firstView).toBe(false);
  });

  it("keeps circles in order below a polygon's zIndex of 0, as 32-bit floats", async () => {
    const circles = [1, 2, Number.MAX_SAFE_INTEGER].map((zIndex) => ({
      ...CIRCLE,
      zIndex,
    }));
    await renderGoogleMap({ circles });
    const [first, second, third] = getNativeViews('Circle').map(({ props }) =>
      Math.fround(props.zIndex)
    );
    expect(first).toBeLessThan(second!);
    expect(second).toBeLessThan(third!);
    expect(third).toBeLessThan(0);
  });

  it('fills a circle around a pole with polygons, and only once', async () => {
    await renderGoogleMap({ circles: [POLAR_CIRCLE] });
    expect(getCircle().props.fillColor).toBe('transparent');
    expect(getPolygonFills()).toEqual(['#E5484D29', '#E5484D29']);
  });

  it('wraps no shape in a view', async () => {
    await renderGoogleMap({
      circles: [POLAR_CIRCLE],
      highlightedArea: buildArea(1000),
    });
    expect(
      getNativeMap().findAll(({ type }) => String(type) === 'View')
    ).toEqual([]);
  });
});

describe('the highlighted area', () => {
  it('is one polygon, with its stroke in dp', async () => {
    await renderGoogleMap({ highlightedArea: buildArea(1000) });
    expect(getPolygonFills()).toEqual(['#4F46E540']);
    const { coordinates, strokeWidth } = getNativeViews('Polygon')[0]!.props;
    expect(coordinates).toHaveLength(90);
    expect(strokeWidth).toBe(2);
  });

  it('is filled by two more polygons around a pole', async () => {
    await renderGoogleMap({ highlightedArea: buildArea(5_000_000) });
    expect(getPolygonFills()).toEqual([
      'transparent',
      '#4F46E540',
      '#4F46E540',
    ]);
  });

  it('is left out when it has no vertex', async () => {
    await renderGoogleMap({
      highlightedArea: { ...buildArea(1), outline: [] },
    });
    expect(getPolygonFills()).toEqual([]);
  });
});
