import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import type { ColorName } from '@/core/theme/palette';
import { useAppTheme } from '@/core/theme/theme';

interface ThemedIconProps {
  readonly icon: LucideIcon;
  readonly color?: ColorName;
  readonly size?: 'iconSmall' | 'icon' | 'iconLarge';
}

/** A decorative icon; the control around it carries the accessible name. */
export function ThemedIcon({
  icon: Glyph,
  color = 'text',
  size = 'icon',
}: ThemedIconProps): ReactNode {
  const { colors, sizes } = useAppTheme();
  return <Glyph color={colors[color]} size={sizes[size]} aria-hidden />;
}
