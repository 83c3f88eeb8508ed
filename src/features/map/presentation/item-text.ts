import type { Translate } from '@/core/i18n/translate';

import type { MapItem } from '../domain/models/map-item';

/** Returns an item's label, or "Circle" or "Marker" when it has none. */
export function getItemTitle(item: MapItem, t: Translate): string {
  return item.label ?? t(`item.${item.kind}`);
}

/** Returns "2 circles and 1 marker", leaving out a count of zero. */
export function formatItemCounts(
  counts: { readonly circleCount: number; readonly markerCount: number },
  t: Translate
): string {
  const circles = t('item.circleCount', { count: counts.circleCount });
  const markers = t('item.markerCount', { count: counts.markerCount });
  if (counts.circleCount === 0) return markers;
  if (counts.markerCount === 0) return circles;
  return t('item.countPair', { circles, markers });
}
