import { buildMarker } from '@test/support/item-builders';
import {
  advanceTime,
  getNativeMap,
  getNativeViews,
  renderGoogleMap,
  sendNativeEvent,
} from '@test/support/render-google-map';

import { DRAG_START_TIMEOUT_MS } from './use-marker-gestures';

const MARKER = buildMarker();
const EVENT = { coordinate: { latitude: 10, longitude: 190 } };
const EXPECTED_POSITION = { lat: 10, lng: -170 };

const getMarker = () => getNativeViews('Marker')[0]!;
const sendLongPress = () =>
  sendNativeEvent(getNativeMap(), 'onLongPress', EVENT);
const startDrag = () => sendNativeEvent(getMarker(), 'onDragStart', EVENT);
const endDrag = () => sendNativeEvent(getMarker(), 'onDragEnd', EVENT);

describe('a long press', () => {
  it.each([
    ['before', [sendLongPress, startDrag]],
    ['after', [startDrag, sendLongPress]],
  ])(
    'is ignored when it arrives %s the start of a drag',
    async (_order, steps) => {
      const { handlers } = await renderGoogleMap({ markers: [MARKER] });
      for (const runStep of steps) await runStep();
      await advanceTime(DRAG_START_TIMEOUT_MS);
      expect(handlers.onMarkerDragStart).toHaveBeenCalledWith(MARKER.id);
      expect(handlers.onLongPress).not.toHaveBeenCalled();
    }
  );

  it('is reported after a drag has ended', async () => {
    const { handlers } = await renderGoogleMap({ markers: [MARKER] });
    await startDrag();
    await endDrag();
    await sendLongPress();
    await advanceTime(DRAG_START_TIMEOUT_MS);
    expect(handlers.onLongPress.mock.calls).toEqual([[EXPECTED_POSITION]]);
  });

  it('is reported after a marker was removed during its drag', async () => {
    const { handlers, updateProps } = await renderGoogleMap({
      markers: [MARKER],
    });
    await startDrag();
    await updateProps({ markers: [] });
    await sendLongPress();
    await advanceTime(DRAG_START_TIMEOUT_MS);
    expect(handlers.onLongPress).toHaveBeenCalledTimes(1);
  });
});

describe('a marker drag', () => {
  it("is reported from the marker's own events", async () => {
    const { handlers, commands } = await renderGoogleMap({ markers: [MARKER] });
    await startDrag();
    await endDrag();
    expect(getMarker().props.draggable).toBe(true);
    expect(handlers.onMarkerDragEnd).toHaveBeenCalledWith(
      MARKER.id,
      EXPECTED_POSITION
    );
    expect(commands.setCoordinates).not.toHaveBeenCalled();
  });

  it('puts the marker back when it is refused', async () => {
    const { commands } = await renderGoogleMap({
      markers: [MARKER],
      onMarkerDragEnd: () => false,
    });
    await startDrag();
    await endDrag();
    expect(commands.setCoordinates).toHaveBeenCalledWith(
      MARKER.lat,
      MARKER.lng
    );
  });

  it('keeps its view until it ends when the selection changes', async () => {
    const { updateProps } = await renderGoogleMap({ markers: [MARKER] });
    const draggedView = getMarker();
    await startDrag();
    await updateProps({ selectedMarkerId: MARKER.id });
    expect(getMarker() === draggedView).toBe(true);
    await endDrag();
    expect(getMarker() === draggedView).toBe(false);
  });
});
