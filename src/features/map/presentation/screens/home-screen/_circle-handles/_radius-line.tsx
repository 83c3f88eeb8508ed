import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { AppText } from '@/core/components/app-text';
import type { Point } from '@/core/geo/mercator';
import { createStyles } from '@/core/theme/create-styles';
import { useAppTheme } from '@/core/theme/theme';

interface RadiusLineProps {
  readonly from: Point;
  readonly to: Point;
  readonly color: string;
  readonly label: string;
}

/** The label is at most this many dp from the edge handle. */
const MAX_LABEL_DISTANCE = 72;

export function RadiusLine({
  from,
  to,
  color,
  label,
}: RadiusLineProps): ReactNode {
  const styles = useStyles();
  const { sizes } = useAppTheme();
  const length = Math.hypot(to.x - from.x, to.y - from.y);
  const fraction = Math.min(0.5, MAX_LABEL_DISTANCE / length);
  const labelPosition = {
    left: to.x + (from.x - to.x) * fraction - sizes.menu / 2,
    top: to.y + (from.y - to.y) * fraction - sizes.badge,
  };

  return (
    <View style={styles.layer}>
      <Svg width="100%" height="100%">
        <Line
          x1={from.x}
          y1={from.y}
          x2={to.x}
          y2={to.y}
          stroke={color}
          strokeWidth={sizes.border}
        />
      </Svg>
      <View style={[styles.labelFrame, labelPosition]}>
        <View style={styles.label}>
          <AppText
            variant="captionStrong"
            color="onInverseSurface"
            allowFontScaling={false}
            style={styles.text}
          >
            {label}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  text: { fontVariant: ['tabular-nums'] },
  labelFrame: { position: 'absolute', width: sizes.menu, alignItems: 'center' },
  label: {
    paddingHorizontal: spacing.sm + spacing.xxs,
    paddingVertical: spacing.xxs + sizes.hairline,
    borderRadius: radii.full,
    backgroundColor: colors.inverseSurface,
  },
}));
