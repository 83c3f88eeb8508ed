import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { CardSegment } from '@/core/components/card';
import { useRowLimit } from '@/core/hooks/use-row-limit';
import { useTranslate } from '@/core/i18n/use-translate';

import { countMarkersInside } from '../../../domain/circle-contents';
import { getItemPosition } from '../../../domain/models/map-item';
import { CoordinatesCard } from '../../components/coordinates-card';
import { ItemBadge } from '../../components/item-badge';
import { MapSheet, SheetHeader } from '../../components/map-sheet';
import { getItemTitle } from '../../item-text';
import { useItemState } from '../../map-context';
import { useSheetItem } from '../../use-sheet-item';
import { BringRingsButton } from './_bring-rings-button';
import { CircleActions } from './_circle-actions';
import { CircleDetails } from './_circle-details';
import { CircleSwitcher } from './_circle-switcher';
import { FollowBadge } from './_follow-badge';
import { InsideRow } from './_inside-row';
import { Measurements } from './_measurements';
import { useMarkersInside } from './_use-markers-inside';

export function CircleSheet(): ReactNode {
  const t = useTranslate();
  const items = useItemState((state) => state.items);
  const { item, tapPosition, cameraTarget } = useSheetItem();
  const circle = item?.kind === 'circle' ? item : undefined;
  const insideCount = circle ? countMarkersInside(items, circle) : 0;
  const { rowLimit, raiseRowLimit } = useRowLimit(insideCount, circle?.id);
  const rows = useMarkersInside(circle, rowLimit);
  if (!circle) return <Redirect href="/" />;

  const title = getItemTitle(circle, t);

  return (
    <MapSheet
      label={title}
      cameraTarget={cameraTarget}
      header={
        <SheetHeader
          badge={<ItemBadge item={circle} />}
          title={title}
          subtitle={t('item.insideCount', { count: insideCount })}
        />
      }
      details={<CircleDetails circle={circle} insideCount={insideCount} />}
      rows={rows}
      renderRow={(row, index) => (
        <CardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
          <InsideRow circle={circle} {...row} />
        </CardSegment>
      )}
      onEndReached={raiseRowLimit}
    >
      {circle.followsLocation && <FollowBadge />}
      <CircleSwitcher circle={circle} tapPosition={tapPosition} />
      <Measurements circle={circle} />
      <CoordinatesCard
        label={t('sheet.center')}
        position={getItemPosition(circle)}
      />
      <BringRingsButton circle={circle} />
      <CircleActions circle={circle} />
    </MapSheet>
  );
}
