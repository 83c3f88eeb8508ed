import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useCoreServices } from '@/core/context/core-context';
import { createStyles } from '@/core/theme/create-styles';

import { createPanTarget } from '../../../domain/camera-targets';
import { formatCoordinates } from '../../../domain/measurement-format';
import { useViewportState } from '../../map-context';
import { useItemActions } from '../../use-item-actions';
import { useMapContrast } from './_use-map-contrast';

const CROSSHAIR = {
  size: 28,
  path: 'M14 3v7M14 18v7M3 14h7M18 14h7',
  strokeWidth: 1.5,
  outlineWidth: 3.5,
};
const PAN_DISTANCE = 120;
const PAN_ACTIONS = [
  { name: 'map.panNorth', offset: { x: 0, y: -PAN_DISTANCE } },
  { name: 'map.panSouth', offset: { x: 0, y: PAN_DISTANCE } },
  { name: 'map.panEast', offset: { x: PAN_DISTANCE, y: 0 } },
  { name: 'map.panWest', offset: { x: -PAN_DISTANCE, y: 0 } },
] as const;
const ACTION_NAMES = [
  'map.dropMarker',
  ...PAN_ACTIONS.map(({ name }) => name),
] as const;

/**
 * Marks the map centre. Its accessibility actions do the jobs of the long
 * press and the pan gesture.
 */
export function Crosshair(): ReactNode {
  const { translate: t, locale } = useCoreServices();
  const styles = useStyles();
  const { foregroundColor, outlineColor } = useMapContrast();
  const { dropMarker } = useItemActions();
  const requestCamera = useViewportState((state) => state.requestCamera);
  const camera = useViewportState((state) => state.viewport?.camera);
  if (!camera) return null;

  const handleAction = (actionName: string): void => {
    const panAction = PAN_ACTIONS.find(({ name }) => name === actionName);
    if (panAction) {
      requestCamera(createPanTarget(panAction.offset));
    } else {
      dropMarker(camera);
      AccessibilityInfo.announceForAccessibility(t('map.markerDropped'));
    }
  };

  return (
    <View style={styles.area}>
      <View
        accessible
        role="img"
        aria-label={t('map.crosshair', {
          coordinates: formatCoordinates(camera, locale.separators),
        })}
        accessibilityActions={ACTION_NAMES.map((name) => ({
          name,
          label: t(name),
        }))}
        onAccessibilityAction={(event) =>
          handleAction(event.nativeEvent.actionName)
        }
      >
        <Svg
          width={CROSSHAIR.size}
          height={CROSSHAIR.size}
          strokeLinecap="round"
        >
          <Path
            d={CROSSHAIR.path}
            stroke={outlineColor}
            strokeWidth={CROSSHAIR.outlineWidth}
          />
          <Path
            d={CROSSHAIR.path}
            stroke={foregroundColor}
            strokeWidth={CROSSHAIR.strokeWidth}
          />
        </Svg>
      </View>
    </View>
  );
}

const useStyles = createStyles(() => ({
  area: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
}));
