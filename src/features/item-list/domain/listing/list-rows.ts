import type { MapItem } from '@/features/map/domain/models/map-item';

export type ItemKind = MapItem['kind'];

export type KindFilter = ItemKind | 'all';

export interface ListSection {
  readonly kind: ItemKind;
  readonly items: readonly MapItem[];
}

export type SectionRow =
  | { readonly type: 'header'; readonly section: ListSection }
  | {
      readonly type: 'item';
      readonly item: MapItem;
      readonly isFirst: boolean;
      readonly isLast: boolean;
    };

/** Returns the rows of the first `maxItemCount` items, with their headers. */
export function getSectionRows(
  sections: readonly ListSection[],
  maxItemCount: number
): SectionRow[] {
  let remainingCount = maxItemCount;
  return sections.flatMap((section): SectionRow[] => {
    const items = section.items.slice(0, remainingCount);
    remainingCount -= items.length;
    if (items.length === 0) return [];
    return [
      { type: 'header', section },
      ...items.map((item, index): SectionRow => ({
        type: 'item',
        item,
        isFirst: index === 0,
        isLast: index === section.items.length - 1,
      })),
    ];
  });
}

export function getSectionItems(sections: readonly ListSection[]): MapItem[] {
  return sections.reduce<MapItem[]>(
    (items, section) => items.concat(section.items),
    []
  );
}
