import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';

import { Button } from '@/core/components/button';
import { isSamePosition } from '@/core/geo/lat-lng';
import { useTranslate } from '@/core/i18n/use-translate';

import { moveCircle } from '../../../domain/models/item-factory';
import { type Circle, getItemPosition } from '../../../domain/models/map-item';
import { useItemState, useOverlayState } from '../../map-context';
import { useUndoableChange } from '../../use-undoable-change';

/** Shows after `circle` has moved away from the rings that shared its centre. */
export function BringRingsButton({
  circle,
}: {
  readonly circle: Circle;
}): ReactNode {
  const t = useTranslate();
  const applyUndoableChange = useUndoableChange();
  const items = useItemState((state) => state.items);
  const detachedRing = useOverlayState((state) => state.detachedRing);
  const center = getItemPosition(circle);
  if (
    detachedRing?.circleId !== circle.id ||
    isSamePosition(detachedRing.ringCenter, center)
  )
    return null;

  const rings = items.findConcentricCircles(detachedRing.ringCenter);
  if (rings.length === 0) return null;

  const params = { count: rings.length };
  return (
    <Button
      label={t('sheet.bringRings', params)}
      icon={Target}
      tone="tonal"
      onPress={() =>
        void applyUndoableChange(
          { savedItems: rings.map((ring) => moveCircle(ring, center)) },
          { key: 'change.ringsMoved', params }
        )
      }
    />
  );
}
