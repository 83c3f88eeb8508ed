import type { ReactNode } from 'react';

import { CardSegment } from '@/core/components/card';
import { ListRow } from '@/core/components/list-row';
import { SectionTitle } from '@/core/components/section-title';
import { useCoreServices } from '@/core/context/core-context';

import { countMarkersByBand } from '../../../domain/circle-contents';
import { formatRadius } from '../../../domain/measurement-format';
import { type Circle, getItemPosition } from '../../../domain/models/map-item';
import { ItemBadge } from '../../components/item-badge';
import { useItemState } from '../../map-context';

/** More circles than this on one centre are stacked data rather than rings. */
const MAX_BAND_COUNT = 50;

export function RingBands({ circle }: { readonly circle: Circle }): ReactNode {
  const { translate: t, locale } = useCoreServices();
  const items = useItemState((state) => state.items);
  const rings = items.findConcentricCircles(getItemPosition(circle));
  if (rings.length < 2 || rings.length > MAX_BAND_COUNT) return null;

  return (
    <>
      <SectionTitle>{t('sheet.bands')}</SectionTitle>
      {countMarkersByBand(items, rings).map(
        ({ innerRing, outerRing, markerCount }, index) => {
          const outer = formatRadius(outerRing, locale.separators);
          const inner = innerRing && formatRadius(innerRing, locale.separators);
          return (
            <CardSegment
              key={outerRing.id}
              isFirst={index === 0}
              isLast={index === rings.length - 1}
            >
              <ListRow
                leading={<ItemBadge item={outerRing} />}
                title={
                  inner === undefined
                    ? t('sheet.firstBand', { outer })
                    : t('sheet.band', { inner, outer })
                }
                subtitle={t('item.markerCount', { count: markerCount })}
              />
            </CardSegment>
          );
        }
      )}
    </>
  );
}
