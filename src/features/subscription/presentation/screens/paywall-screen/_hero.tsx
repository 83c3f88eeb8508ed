import { type ReactNode, useId } from 'react';
import { View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  G,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';

import { useAppTheme } from '@/core/theme/theme';

// Wider than any screen, so that only the sides are ever cropped.
const FRAME = { x: -1100, width: 3000, height: 260 };
const GRID_STEP = 42;
const CENTER = { cx: 400, cy: 150 };
const RING_RADII = [30, 58, 86];
const GRID_PATH = [
  ...Array.from(
    { length: FRAME.width / GRID_STEP },
    (_, index) => `M${FRAME.x + index * GRID_STEP} 0v${FRAME.height}`
  ),
  ...Array.from(
    { length: FRAME.height / GRID_STEP },
    (_, index) => `M${FRAME.x} ${(index + 0.5) * GRID_STEP}h${FRAME.width}`
  ),
].join('');
/** An invented bay, open to a sea on the left. */
const WATER_PATH =
  'M-1100 0H196l6 18 17 9 5 19 20 12 9 18 22 9 13 17 14 3 9-9-7-13 12-5 9 6 6-9-15-14 3-17 13-8-6-16 7-20h68l-5 14-19 8-9 15 8 13 18 5 7 17-5 15 12 13-2 15 14 12 4 17 19 9 6 17 17 13 4 21 15 18 2 38h-78l-12-17-17-7-5-19 6-13-10-12 4-17-8-13 1-19-9-13-19 3-17 5-13 11 2 25 5 22-4 25 3 39H-1100Z';
const ISLANDS_PATH = 'M352 92l9-3 6 7-5 8-9-2ZM378 112l7 1 2 9-7 2Z';
const ROADS_PATH =
  'M432 0l-8 46 12 52 22 48 38 44 30 70M1900 90l-640-50-250 44-210-26-120 14-96-12-78 30-62 26-70 22-30 40 6 82M584 60l18 70-24 58 20 72M602 130l96 22 102-10 170 46 90 72M1010 84l-24-84';

export function Hero({ height }: { readonly height: number }): ReactNode {
  const { colors, opacities, sizes } = useAppTheme();
  const fadeId = useId();

  return (
    <View aria-hidden style={{ height }}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`${FRAME.x} 0 ${FRAME.width} ${FRAME.height}`}
        preserveAspectRatio="xMidYMax slice"
      >
        <Defs>
          <LinearGradient id={fadeId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0.66} stopColor={colors.surface} stopOpacity={0} />
            <Stop offset={0.98} stopColor={colors.surface} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect {...FRAME} fill={colors.background} />
        <Path d={WATER_PATH} fill={colors.userLocation} fillOpacity={0.22} />
        <Path d={ISLANDS_PATH} fill={colors.background} />
        <G fill="none" stroke={colors.text} strokeLinejoin="round">
          <Path d={GRID_PATH} strokeOpacity={0.04} />
          <Path d={ROADS_PATH} strokeOpacity={0.07} strokeWidth={3} />
        </G>
        {RING_RADII.map((radius, index) => (
          <Circle
            key={radius}
            {...CENTER}
            r={radius}
            fill={colors.primary}
            fillOpacity={index === 0 ? opacities.tint : 0}
            stroke={colors.primary}
            strokeWidth={sizes.border}
          />
        ))}
        <Circle {...CENTER} r={18} fill={colors.userLocation} opacity={0.22} />
        <Circle {...CENTER} r={10} fill={colors.onSwatch} />
        <Circle {...CENTER} r={7} fill={colors.userLocation} />
        <Rect {...FRAME} y={1} fill={`url(#${fadeId})`} />
      </Svg>
    </View>
  );
}
