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

import { useTheme } from '@/core/theme/theme';

const WIDTH = 800;
const HEIGHT = 260;
const CENTER = { cx: 400, cy: 150 };
const RING_RADII = [30, 58, 86];
const GRID_PATH = [
  ...Array.from({ length: 20 }, (_, index) => `M${index * 42 + 1} 0v${HEIGHT}`),
  ...Array.from({ length: 6 }, (_, index) => `M0 ${index * 42 + 24}h${WIDTH}`),
].join('');
/** An invented bay, open to a sea on the left. */
const WATER_PATH =
  'M0 0H196l6 18 17 9 5 19 20 12 9 18 22 9 13 17 14 3 9-9-7-13 12-5 9 6 6-9-15-14 3-17 13-8-6-16 7-20h68l-5 14-19 8-9 15 8 13 18 5 7 17-5 15 12 13-2 15 14 12 4 17 19 9 6 17 17 13 4 21 15 18 2 38h-78l-12-17-17-7-5-19 6-13-10-12 4-17-8-13 1-19-9-13-19 3-17 5-13 11 2 25 5 22-4 25 3 39H0Z';
const ISLANDS_PATH = 'M352 92l9-3 6 7-5 8-9-2ZM378 112l7 1 2 9-7 2Z';
const ROADS_PATH =
  'M432 0l-8 46 12 52 22 48 38 44 30 70M800 58l-120 14-96-12-78 30-62 26-70 22-30 40 6 82M584 60l18 70-24 58 20 72M602 130l96 22 102-10';

export function Hero({ height }: { readonly height: number }): ReactNode {
  const { colors, opacities, sizes } = useTheme();
  const fadeId = useId();

  return (
    <View aria-hidden style={{ height }}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        preserveAspectRatio="xMidYMax slice"
      >
        <Defs>
          <LinearGradient id={fadeId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0.66} stopColor={colors.surface} stopOpacity={0} />
            <Stop offset={0.98} stopColor={colors.surface} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width={WIDTH} height={HEIGHT} fill={colors.background} />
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
        <Rect width={WIDTH} height={HEIGHT + 1} fill={`url(#${fadeId})`} />
      </Svg>
    </View>
  );
}
