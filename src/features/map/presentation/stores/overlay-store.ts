import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LatLng } from '@/core/geo/lat-lng';

import type { ItemChange } from '../../domain/models/item-change';
import type { Circle, MapItem } from '../../domain/models/map-item';

/** What shows above the saved items. None of it is stored. */
export interface OverlayState {
  readonly selectedId?: string;
  /** Drawn instead of the saved circle with the same id, if there is one. */
  readonly draftCircle?: Circle;
  /** The outline of the area common to several circles. */
  readonly highlightedOutline?: readonly LatLng[];
  readonly liftedMarkerId?: string;
  readonly omittedCircleCount: number;
  /** The item that was last placed, which a pulse marks. */
  readonly placedItem?: MapItem;
  /** The change that the snackbar's Undo applies. */
  readonly undoChange?: ItemChange;
  /** The item whose delete confirmation is open. */
  readonly deletingId?: string;
  /** The last circle that moved away from its rings, and their centre. */
  readonly detachedRing?: { circleId: string; ringCenter: LatLng };
}

export type OverlayStore = StoreApi<OverlayState>;

export function createOverlayStore(): OverlayStore {
  return createStore<OverlayState>(() => ({ omittedCircleCount: 0 }));
}
