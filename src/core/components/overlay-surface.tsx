import { BlurView } from 'expo-blur';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';

import { applyOpacity } from '@/core/theme/apply-opacity';
import { useAppTheme } from '@/core/theme/theme';

interface OverlaySurfaceProps extends ViewProps {
  readonly cornerRadius: number;
}

// Blur over a map view is unreliable on Android.
const HAS_BLUR = Platform.OS === 'ios';

/** The translucent background of whatever floats above the map. */
export function OverlaySurface({
  cornerRadius,
  style,
  children,
  ...viewProps
}: OverlaySurfaceProps): ReactNode {
  const { colors, opacities, shadows, sizes, isDark, blurIntensity } =
    useAppTheme();
  const blurredOpacity = isDark
    ? opacities.blurredDarkOverlay
    : opacities.blurredLightOverlay;
  const opacity = HAS_BLUR ? blurredOpacity : opacities.solidOverlay;
  const layerStyle = [
    StyleSheet.absoluteFill,
    { borderRadius: cornerRadius, zIndex: -1 },
  ];

  return (
    <View
      // A flattened view would mount its background layers below the map.
      collapsable={false}
      style={[
        { borderRadius: cornerRadius, boxShadow: shadows.floating },
        style,
      ]}
      {...viewProps}
    >
      {HAS_BLUR && (
        <BlurView
          intensity={blurIntensity}
          tint={isDark ? 'dark' : 'light'}
          style={[layerStyle, { overflow: 'hidden' }]}
        />
      )}
      <View
        style={[
          layerStyle,
          {
            backgroundColor: applyOpacity(colors.surface, opacity),
            borderColor: colors.overlayBorder,
            borderWidth: sizes.hairline,
          },
        ]}
      />
      {children}
    </View>
  );
}
