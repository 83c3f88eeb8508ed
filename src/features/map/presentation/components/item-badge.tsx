import CircleDot from 'lucide-react-native/icons/circle-dot';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';

import { IconBadge } from '@/core/components/icon-badge';
import { useAppTheme } from '@/core/theme/theme';

import type { MapItem } from '../../domain/models/map-item';
import { getDisplayColor } from '../get-display-color';

export function ItemBadge({ item }: { readonly item: MapItem }): ReactNode {
  return (
    <IconBadge
      icon={item.kind === 'circle' ? CircleDot : MapPin}
      tint={getDisplayColor(item.color, useAppTheme().isDark)}
    />
  );
}
