import type { ReactNode } from 'react';

import {
  useItemState,
  useOverlayState,
  useViewportState,
} from '../../../map-context';
import { HandleOverlay } from './_handle-overlay';

/** The handles of the selected circle, or the radius line of the draft. */
export function CircleHandles({
  isInteractive,
}: {
  readonly isInteractive: boolean;
}): ReactNode {
  // The handles are ordinary views, which cannot keep up with a moving map.
  const viewport = useViewportState((state) =>
    state.isMoving ? undefined : state.viewport
  );
  const selectedId = useOverlayState((state) => state.selectedId);
  const draftCircle = useOverlayState((state) => state.draftCircle);
  const selectedItem = useItemState(({ items }) =>
    selectedId === undefined ? undefined : items.getItem(selectedId)
  );

  const circle = draftCircle ?? selectedItem;
  if (!viewport || circle?.kind !== 'circle') return null;
  return (
    <HandleOverlay
      key={circle.id}
      circle={circle}
      viewport={viewport}
      isInteractive={isInteractive}
    />
  );
}
