import { memo, type ReactNode } from 'react';

import { CheckMark } from '@/core/components/check-mark';
import { useCoreServices } from '@/core/context/core-context';
import type { LatLng } from '@/core/geo/lat-lng';
import { getDistanceMeters } from '@/core/geo/sphere';
import { countMarkersInside } from '@/features/map/domain/circle-contents';
import {
  formatCoordinates,
  formatDistance,
  formatRadius,
} from '@/features/map/domain/measurement-format';
import {
  getItemPosition,
  type MapItem,
} from '@/features/map/domain/models/map-item';
import { ItemRow } from '@/features/map/presentation/components/item-row';
import { useItemState } from '@/features/map/presentation/map-context';
import { useSettings } from '@/features/settings/presentation/settings-context';

interface SavedRowProps {
  readonly item: MapItem;
  /** When set, the row shows its distance from here. */
  readonly origin?: LatLng;
  /** Unset outside selection mode. */
  readonly isSelected?: boolean;
  readonly onToggle: (item: MapItem) => void;
}

export const SavedRow = memo(function SavedRow({
  item: listedItem,
  origin,
  isSelected,
  onToggle,
}: SavedRowProps): ReactNode {
  // An edit shows at once, before the list is sorted again.
  const item =
    useItemState((state) => state.items.getItem(listedItem.id)) ?? listedItem;
  const subtitle = useSubtitle(item, origin);
  const toggleItem = (): void => onToggle(item);

  if (isSelected === undefined) {
    return <ItemRow item={item} subtitle={subtitle} onLongPress={toggleItem} />;
  }
  return (
    <ItemRow
      item={item}
      subtitle={subtitle}
      role="checkbox"
      aria-checked={isSelected}
      trailing={<CheckMark isChecked={isSelected} />}
      onPress={toggleItem}
    />
  );
});

function useSubtitle(item: MapItem, origin: LatLng | undefined): string {
  const { translate: t, locale } = useCoreServices();
  const { separators } = locale;
  const items = useItemState((state) => state.items);
  const unit = useSettings((settings) => settings.defaultUnit);
  const distanceText =
    origin &&
    t('saved.away', {
      distance: formatDistance(
        getDistanceMeters(origin, getItemPosition(item)),
        unit,
        separators
      ),
    });

  if (item.kind === 'marker') {
    return distanceText ?? formatCoordinates(item, separators);
  }
  return t('saved.subtitle', {
    first: formatRadius(item, separators),
    second:
      distanceText ??
      t('item.insideCount', { count: countMarkersInside(items, item) }),
  });
}
