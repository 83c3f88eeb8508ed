import type { SimulatedLocation } from '@dev/adapters/simulated-location';
import type { ReactNode } from 'react';
import { Button, Text, useWindowDimensions, View } from 'react-native';

import { getDestination } from '@/core/geo/sphere';
import { createStyles } from '@/core/theme/create-styles';
import { lightPalette } from '@/core/theme/palette';

const WIDE_WINDOW_WIDTH = 1100;
const PHONE_SIZE = { width: 390, maxHeight: 844 };
const STEP_METERS = 500;
const BEARINGS = { North: 0, East: 90, South: 180, West: 270 };

interface PreviewFrameProps {
  readonly location: SimulatedLocation;
  readonly children: ReactNode;
}

/** In a wide window, shows the app at a phone's size beside GPS controls. */
export function PreviewFrame({
  location,
  children,
}: PreviewFrameProps): ReactNode {
  const styles = useStyles();
  const isWide = useWindowDimensions().width > WIDE_WINDOW_WIDTH;

  function movePosition(bearingDegrees: number): void {
    const position = location.getSimulatedPosition();
    location.moveTo(getDestination(position, STEP_METERS, bearingDegrees));
  }

  // Both layouts have the same tree, so that a resize does not remount the app.
  return (
    <View style={isWide ? styles.window : styles.fill}>
      <View style={isWide ? styles.phone : styles.fill}>{children}</View>
      {isWide && (
        <View style={styles.controls}>
          <Text style={styles.title}>Simulated position</Text>
          {Object.entries(BEARINGS).map(([direction, bearingDegrees]) => (
            <Button
              key={direction}
              title={`${direction} ${STEP_METERS} m`}
              color={lightPalette.primary}
              onPress={() => movePosition(bearingDegrees)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(
  ({ colors, radii, shadows, spacing, typography }) => ({
    fill: { flex: 1 },
    window: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',

      padding: spacing.lg,
      backgroundColor: colors.background,
    },
    phone: {
      ...PHONE_SIZE,
      height: '100%',
      overflow: 'hidden',
      borderRadius: radii.sheet,
      boxShadow: shadows.floating,
    },
    controls: {
      position: 'absolute',
      left: '50%',
      marginLeft: PHONE_SIZE.width / 2 + spacing.xxl,
      gap: spacing.sm,
    },
    title: { ...typography.header, color: colors.text },
  })
);
