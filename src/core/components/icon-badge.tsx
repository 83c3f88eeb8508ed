import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { applyOpacity } from '@/core/theme/apply-opacity';
import { useAppTheme } from '@/core/theme/theme';

interface IconBadgeProps {
  readonly icon: LucideIcon;
  /** `#RRGGBB`. Defaults to the primary colour. */
  readonly tint?: string;
  readonly size?: 'badgeSmall' | 'badge' | 'badgeLarge';
}

/** An icon on a round, tinted background. */
export function IconBadge({
  icon: Glyph,
  tint,
  size = 'badge',
}: IconBadgeProps): ReactNode {
  const { colors, sizes, radii, opacities } = useAppTheme();
  const color = tint ?? colors.primary;
  return (
    <View
      aria-hidden
      style={{
        width: sizes[size],
        height: sizes[size],
        borderRadius: radii.full,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: applyOpacity(color, opacities.tint),
      }}
    >
      <Glyph color={color} size={sizes[size] / 2} />
    </View>
  );
}
