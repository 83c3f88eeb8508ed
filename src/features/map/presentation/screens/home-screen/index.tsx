import { useIsFocused } from 'expo-router';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { NotificationHost } from '@/core/notifications/notification-host';
import { useAppSize } from '@/core/theme/app-size';
import { createStyles } from '@/core/theme/create-styles';
import { useAppTheme } from '@/core/theme/theme';
import { useIsTablet } from '@/core/theme/use-is-tablet';

import { useViewportState } from '../../map-context';
import { AdBar } from './_ad-bar';
import { BottomControls } from './_bottom-controls';
import { CircleHandles } from './_circle-handles';
import { Crosshair } from './_crosshair';
import { MapLayer } from './_map-layer';
import { PlacementPulse } from './_placement-pulse';
import { TopControls } from './_top-controls';

/** The map and its controls. `children` is the open sheet, if any. */
export function HomeScreen({
  children,
}: {
  readonly children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  const { sizes } = useAppTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isTablet = useIsTablet();
  const sheetHeight = useViewportState((state) => state.sheetHeight);
  const { width, height } = useAppSize();

  const hasBottomSheet = sheetHeight !== undefined && !isTablet;
  const hasSidePanel = sheetHeight !== undefined && isTablet;
  // The bottom bar holds the banner or the snackbar, so it is kept for subscribers too.
  const bottom = hasBottomSheet ? sheetHeight : sizes.adBanner + insets.bottom;
  const left = hasSidePanel ? sizes.sidePanel : insets.left;
  const layout = useMemo(
    () => ({
      size: { width, height },
      padding: { top: insets.top, right: insets.right, bottom, left },
    }),
    [width, height, insets.top, insets.right, bottom, left]
  );

  return (
    <View style={styles.screen}>
      <MapLayer layout={layout} />
      {isFocused && (
        <View style={[styles.overlay, layout.padding]}>
          <Crosshair />
        </View>
      )}
      <PlacementPulse />
      <CircleHandles isInteractive={isFocused} />
      {isFocused && (
        <View style={[styles.overlay, layout.padding]}>
          {!hasBottomSheet && <BottomControls />}
          <TopControls />
        </View>
      )}
      <AdBar left={left} isCovered={hasBottomSheet || !isFocused} />
      {children}
      <View style={[styles.overlay, { left }]}>
        <NotificationHost
          bottomOffset={hasBottomSheet ? bottom + sizes.mapLogo : insets.bottom}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
}));
