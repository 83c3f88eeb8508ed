import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCoreServices } from '@/core/context/core-context';
import { getMetersPerDp, type Point } from '@/core/geo/mercator';
import {
  getBearingDegrees,
  getDestination,
  getDistanceMeters,
} from '@/core/geo/sphere';
import { playHaptic } from '@/core/haptics/play-haptic';
import { createStyles } from '@/core/theme/create-styles';
import { useAppTheme } from '@/core/theme/theme';

import { formatRadius } from '../../../../domain/measurement-format';
import { moveCircle, updateItem } from '../../../../domain/models/item-factory';
import {
  type Circle,
  getItemPosition,
} from '../../../../domain/models/map-item';
import { convertRadiusToMeters } from '../../../../domain/models/radius';
import {
  getPositionAt,
  getScreenPoint,
  isPointUncovered,
  type Viewport,
} from '../../../../domain/models/viewport';
import { snapRadius } from '../../../../domain/round-values';
import { getDisplayColor } from '../../../get-display-color';
import { useMapServices } from '../../../map-context';
import { useItemActions } from '../../../use-item-actions';
import { useUndoableChange } from '../../../use-undoable-change';
import { useMapContrast } from '../_use-map-contrast';
import { Handle } from './_handle';
import { RadiusLine } from './_radius-line';

const EDGE_BEARINGS = [90, 270, 0, 180];
/** The radius snaps to a round step of at most this many dp. */
const MAX_SNAP_STEP = 10;

interface HandleOverlayProps {
  readonly circle: Circle;
  readonly viewport: Viewport;
  readonly isInteractive: boolean;
}

export function HandleOverlay({
  circle,
  viewport,
  isInteractive,
}: HandleOverlayProps): ReactNode {
  const { separators } = useCoreServices().locale;
  const { itemStore, overlayStore } = useMapServices();
  const styles = useStyles();
  const { sizes } = useAppTheme();
  const { moveItemTo } = useItemActions();
  const applyUndoableChange = useUndoableChange();
  const color = getDisplayColor(circle.color, useMapContrast().isMapDark);
  const [draggedBearing, setDraggedBearing] = useState<number>();

  const center = getItemPosition(circle);
  const getEdgePoint = (bearing: number): Point =>
    getScreenPoint(
      viewport,
      getDestination(center, convertRadiusToMeters(circle), bearing)
    );
  const visibleBearing = EDGE_BEARINGS.find((bearing) =>
    isPointUncovered(viewport, getEdgePoint(bearing))
  );
  const centerPoint = getScreenPoint(viewport, center);
  const edgePoint = getEdgePoint(draggedBearing ?? visibleBearing ?? 90);
  const screenRadius = Math.hypot(
    edgePoint.x - centerPoint.x,
    edgePoint.y - centerPoint.y
  );
  const hasEdge =
    draggedBearing !== undefined || screenRadius >= sizes.touchTarget / 2;

  function dragCenter(point: Point): void {
    overlayStore.setState({
      draftCircle: moveCircle(circle, getPositionAt(viewport, point)),
    });
  }

  function dragEdge(point: Point): void {
    const position = getPositionAt(viewport, point);
    const maxStepMeters =
      MAX_SNAP_STEP * getMetersPerDp(position.lat, viewport.camera.zoom);
    const radius = snapRadius(
      getDistanceMeters(center, position),
      maxStepMeters,
      circle.unit
    );
    setDraggedBearing(getBearingDegrees(center, position));
    if (radius.radiusValue === circle.radiusValue) return;
    playHaptic('select');
    overlayStore.setState({ draftCircle: { ...circle, ...radius } });
  }

  function endDrag(isCompleted: boolean): void {
    const { draftCircle } = overlayStore.getState();
    const savedCircle = itemStore.getState().items.getItem(circle.id);
    overlayStore.setState({ draftCircle: undefined });
    setDraggedBearing(undefined);
    if (!isCompleted || !draftCircle || savedCircle?.kind !== 'circle') return;

    if (draggedBearing === undefined) {
      moveItemTo(circle.id, getItemPosition(draftCircle));
    } else if (draftCircle.radiusValue !== savedCircle.radiusValue) {
      void applyUndoableChange(
        {
          savedItems: [
            updateItem(savedCircle, { radiusValue: draftCircle.radiusValue }),
          ],
        },
        {
          key: 'change.resized',
          params: { radius: formatRadius(draftCircle, separators) },
        }
      );
    }
  }

  return (
    // Edit and Move here do the handles' jobs for a screen reader.
    <View aria-hidden style={styles.overlay}>
      {hasEdge && (
        <RadiusLine
          from={centerPoint}
          to={edgePoint}
          color={color}
          label={formatRadius(circle, separators)}
        />
      )}
      <Handle
        kind="center"
        point={centerPoint}
        color={color}
        onDrag={dragCenter}
        onDragEnd={endDrag}
      />
      {hasEdge && isInteractive && (
        <Handle
          kind="edge"
          point={edgePoint}
          color={color}
          onDrag={dragEdge}
          onDragEnd={endDrag}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(() => ({
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
}));
