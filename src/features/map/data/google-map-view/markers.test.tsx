import { buildMarker, LONDON } from '@test/support/item-builders';
import {
  advanceTime,
  getNativeViews,
  renderGoogleMap,
  sendNativeEvent,
} from '@test/support/render-google-map';
import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { SWATCH_COLORS } from '../../domain/models/swatch';
import { VIEW_TRACKING_MS } from './_markers';

const MARKER = buildMarker({ label: 'Depot' });
const CLUSTER = {
  id: 'cluster-1',
  position: LONDON,
  itemCount: 12,
  bounds: { south: 51, west: -1, north: 52, east: 1 },
};

const getMarker = () => getNativeViews('Marker')[0]!;

/** Names the mechanism that draws the first marker. */
function describeIcon(): string {
  const { image, pinColor, children } = getMarker().props;
  if (children) return `view ${children.props.style.width} dp wide`;
  return pinColor ?? JSON.stringify(image).match(/[\w-]+\.png/)![0];
}

describe('pins', () => {
  it.each([
    ['orange', false, { ios: '#F76B15', android: 'orange.png' }],
    [
      'orange',
      true,
      { ios: 'view 39 dp wide', android: 'orange-selected.png' },
    ],
    ['black', false, { ios: 'view 30 dp wide', android: 'black.png' }],
  ] as const)(
    'draws a pin in %s with isSelected %s',
    async (swatchName, isSelected, expectedIcons) => {
      await renderGoogleMap({
        markers: [{ ...MARKER, color: SWATCH_COLORS[swatchName] }],
        selectedMarkerId: isSelected ? MARKER.id : undefined,
      });
      expect(describeIcon()).toBe(Platform.select(expectedIcons));
    }
  );

  it.each([
    ['a new colour', { markers: [{ ...MARKER, color: SWATCH_COLORS.blue }] }],
    ['selection, which changes zIndex', { selectedMarkerId: MARKER.id }],
  ])('replaces the view for %s', async (_name, changes) => {
    const { updateProps } = await renderGoogleMap({ markers: [MARKER] });
    const firstView = getMarker();
    await updateProps(changes);
    expect(getMarker() === firstView).toBe(false);
  });

  it('does not render an unchanged pin again, yet calls the latest handler', async () => {
    const { updateProps } = await renderGoogleMap({ markers: [MARKER] });
    const firstProps = getMarker().props;
    const onMarkerPress = jest.fn();
    await updateProps({ markers: [MARKER, buildMarker()], onMarkerPress });
    await sendNativeEvent(getMarker(), 'onPress');
    expect(getMarker().props).toBe(firstProps);
    expect(onMarkerPress).toHaveBeenCalledWith(MARKER.id);
  });

  it('keeps a press from reaching the map', async () => {
    await renderGoogleMap({ markers: [MARKER] });
    const event = await sendNativeEvent(getMarker(), 'onPress');
    expect(event.stopPropagation).toHaveBeenCalled();
  });

  it.each([
    [false, [undefined, undefined]],
    [true, ['12 items', 'Depot']],
  ])(
    'sets titles only for a screen reader (enabled: %s)',
    async (isEnabled, expectedTitles) => {
      jest
        .mocked(AccessibilityInfo.isScreenReaderEnabled)
        .mockResolvedValueOnce(isEnabled);
      await renderGoogleMap({ markers: [MARKER], clusters: [CLUSTER] });
      expect(getNativeViews('Marker').map(({ props }) => props.title)).toEqual(
        expectedTitles
      );
    }
  );
});

describe('clusters', () => {
  it('draws one fixed-size view that is never flattened, centred on the position', async () => {
    await renderGoogleMap({ clusters: [CLUSTER] });
    const views = getMarker().findAll(({ type }) => String(type) === 'View');
    expect(getMarker().props.anchor).toEqual({ x: 0.5, y: 0.5 });
    expect(views[0]!.props).toMatchObject({
      collapsable: false,
      style: { width: 44, height: 44 },
    });
  });

  it.each([
    [999, '999'],
    [1000, '1k'],
    [999_999, '999k'],
    [1_000_000, '1M'],
  ])('shows %d as %s', async (itemCount, expectedText) => {
    await renderGoogleMap({ clusters: [{ ...CLUSTER, itemCount }] });
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('stops tracking its view, and tracks a new view for a new count', async () => {
    const { updateProps } = await renderGoogleMap({ clusters: [CLUSTER] });
    await advanceTime(VIEW_TRACKING_MS);
    expect(getMarker().props.tracksViewChanges).toBe(false);
    await updateProps({ clusters: [{ ...CLUSTER, itemCount: 13 }] });
    expect(getMarker().props.tracksViewChanges).toBe(true);
  });

  it('reports a press, and keeps it from reaching the map', async () => {
    const { handlers } = await renderGoogleMap({ clusters: [CLUSTER] });
    const event = await sendNativeEvent(getMarker(), 'onPress');
    expect(handlers.onClusterPress).toHaveBeenCalledWith(CLUSTER);
    expect(event.stopPropagation).toHaveBeenCalled();
  });
});
