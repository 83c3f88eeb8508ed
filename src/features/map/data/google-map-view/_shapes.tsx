import { memo, type ReactNode } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { Circle, Polygon } from 'react-native-maps';

import { findEnclosedPole, getCircleOutline } from '@/core/geo/circle-outline';
import type { LatLng } from '@/core/geo/lat-lng';
import { useAppTheme } from '@/core/theme/theme';

import type { AreaOverlay, CircleOverlay } from '../../domain/map-view';
import { toNativeLatLng } from './coordinates';
import { enclosesPole, getPoleFillRings } from './pole-fill';

// Android crashes when a colour prop is removed, so "none" is a colour too.
const NO_COLOR = 'transparent';
const POLE_OUTLINE_VERTEX_COUNT = 360;

// Android ignores a Polygon's zIndex and draws it at 0, so circles stay below
// 0. Its zIndex is a 32-bit float, which holds integers up to 2 ** 24.
const Z_INDEX_OFFSET = 2 ** 24;

/**
 * Android restores a circle's first options when it inserts the view again,
 * so a changed circle is a new view. A live one is updated in place, except
 * for `zIndex`, whose change inserts the view again.
 */
export function getCircleKey(circle: CircleOverlay): string {
  const { id, zIndex, isLive } = circle;
  return JSON.stringify(isLive ? { id, zIndex } : circle);
}

/** Never `tappable`: that swallows the tap and reports it nowhere. */
export const CircleShape = memo(function CircleShape({
  circle,
}: {
  readonly circle: CircleOverlay;
}): ReactNode {
  const { center, radiusMeters, fillColor } = circle;
  const hasPoleFill =
    findEnclosedPole(center, radiusMeters) !== undefined &&
    !fillColor.endsWith('00');
  // Android takes a Circle's stroke width in pixels, but a Polygon's in dp.
  const strokeScale = Platform.OS === 'android' ? PixelRatio.get() : 1;
  return (
    <>
      <Circle
        center={toNativeLatLng(center)}
        radius={radiusMeters}
        strokeColor={circle.strokeColor}
        strokeWidth={circle.strokeWidth * strokeScale}
        fillColor={hasPoleFill ? NO_COLOR : fillColor}
        zIndex={Math.min(circle.zIndex - Z_INDEX_OFFSET, -1)}
      />
      {hasPoleFill && (
        <PoleFill
          outline={getCircleOutline(
            center,
            radiusMeters,
            POLE_OUTLINE_VERTEX_COUNT
          )}
          fillColor={fillColor}
        />
      )}
    </>
  );
});

export const AreaShape = memo(function AreaShape({
  area: { outline, strokeColor, fillColor },
}: {
  readonly area: AreaOverlay;
}): ReactNode {
  const { sizes } = useAppTheme();
  // Android throws on a Polygon without vertices.
  if (outline.length === 0) return null;
  const hasPoleFill = enclosesPole(outline);
  return (
    <>
      <Polygon
        coordinates={outline.map(toNativeLatLng)}
        strokeColor={strokeColor}
        strokeWidth={sizes.border}
        fillColor={hasPoleFill ? NO_COLOR : fillColor}
      />
      {hasPoleFill && <PoleFill outline={outline} fillColor={fillColor} />}
    </>
  );
});

/** Android leaves a shape that encloses a pole unfilled. */
function PoleFill({
  outline,
  fillColor,
}: {
  readonly outline: readonly LatLng[];
  readonly fillColor: string;
}): ReactNode {
  return getPoleFillRings(outline).map((ring, index) => (
    <Polygon
      key={index}
      coordinates={ring.map(toNativeLatLng)}
      strokeColor={NO_COLOR}
      strokeWidth={0}
      fillColor={fillColor}
    />
  ));
}
