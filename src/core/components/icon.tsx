import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import type { ColorName } from '@/core/theme/palette';
import { useTheme } from '@/core/theme/theme';

interface IconProps {
  readonly icon: LucideIcon;
  readonly color?: ColorName;
  readonly size?: 'iconSmall' | 'icon' | 'iconLarge';
}

/** A decorative icon; the control around it carries the accessible name. */
export function Icon({
  icon: Glyph,
  color = 'text',
  size = 'icon',
}: IconProps): ReactNode {
  const { colors, sizes } = useTheme();
  return <Glyph color={colors[color]} size={sizes[size]} aria-hidden />;
}
