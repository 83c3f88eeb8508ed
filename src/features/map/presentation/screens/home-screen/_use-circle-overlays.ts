import { useMemo } from 'react';

import { applyOpacity } from '@/core/theme/apply-opacity';
import { type Theme, useAppTheme } from '@/core/theme/theme';
import { useSettings } from '@/features/settings/presentation/settings-context';

import type { CircleOverlay } from '../../../domain/map-view';
import { type Circle, getItemPosition } from '../../../domain/models/map-item';
import { convertRadiusToMeters } from '../../../domain/models/radius';
import { getDisplayColor } from '../../get-display-color';
import { useOverlayState } from '../../map-context';
import { useMapContrast } from './_use-map-contrast';

interface OverlayStyle {
  readonly theme: Theme;
  readonly isMapDark: boolean;
  readonly isFillEnabled: boolean;
}

function createOverlay(
  circle: Circle,
  isSelected: boolean,
  style: OverlayStyle
): CircleOverlay {
  const { sizes, opacities } = style.theme;
  const strokeColor = getDisplayColor(circle.color, style.isMapDark);
  const fillOpacity = isSelected ? opacities.selectedTint : opacities.tint;
  return {
    id: circle.id,
    center: getItemPosition(circle),
    radiusMeters: convertRadiusToMeters(circle),
    strokeColor,
    strokeWidth: isSelected ? sizes.selectedBorder : sizes.border,
    fillColor: applyOpacity(strokeColor, style.isFillEnabled ? fillOpacity : 0),
    zIndex: circle.zIndex,
    isLive: circle.followsLocation,
  };
}

/** Returns a function that gives an unchanged circle the same overlay object. */
function createOverlayCache(
  style: OverlayStyle
): (circle: Circle) => CircleOverlay {
  const overlays = new WeakMap<Circle, CircleOverlay>();
  return (circle) => {
    const overlay = overlays.get(circle) ?? createOverlay(circle, false, style);
    overlays.set(circle, overlay);
    return overlay;
  };
}

/** Styles `circles`, with the draft in place of the circle that it edits. */
export function useCircleOverlays(
  circles: readonly Circle[]
): readonly CircleOverlay[] {
  const theme = useAppTheme();
  const { isMapDark } = useMapContrast();
  const isFillEnabled = useSettings((settings) => settings.fillEnabled);
  const selectedId = useOverlayState((state) => state.selectedId);
  const draftCircle = useOverlayState((state) => state.draftCircle);

  const style = useMemo(
    () => ({ theme, isMapDark, isFillEnabled }),
    [theme, isMapDark, isFillEnabled]
  );
  const getCachedOverlay = useMemo(() => createOverlayCache(style), [style]);

  return useMemo(() => {
    const overlays = circles
      .filter((circle) => circle.id !== draftCircle?.id)
      .map((circle) =>
        circle.id === selectedId
          ? createOverlay(circle, true, style)
          : getCachedOverlay(circle)
      );
    if (!draftCircle) return overlays;
    return [
      ...overlays,
      { ...createOverlay(draftCircle, true, style), isLive: true },
    ];
  }, [circles, draftCircle, getCachedOverlay, selectedId, style]);
}
