import type { Bounds } from '@/core/geo/bounds';
import type { LatLng } from '@/core/geo/lat-lng';

import type { Circle, MapItem, Marker } from './models/map-item';
import type { Viewport } from './models/viewport';
import type { VisibleItems } from './models/visible-items';

/** Read access to every saved item. A circle includes its edge. */
export interface ItemQueries {
  getItem(id: string): MapItem | undefined;
  /** Returns the same array until a circle changes. Order is unspecified. */
  getCircles(): readonly Circle[];
  /** Returns the same array until a marker changes. Order is unspecified. */
  getMarkers(): readonly Marker[];
  getFollowingCircles(): readonly Circle[];
  /** Returns a `zIndex` above that of every circle. */
  getNextZIndex(): number;

  /** Compares radii in metres; a tie goes to the higher `zIndex`. */
  findSmallestCircleAt(position: LatLng): Circle | undefined;
  /** Returns the circles that cover `position`, smallest first. */
  findCirclesAt(position: LatLng): Circle[];
  /** Returns the circles centred exactly on `center`, smallest first. */
  findConcentricCircles(center: LatLng): Circle[];
  /** Returns the circle whose edge is nearest to an uncovered `position`. */
  findNearestCircle(position: LatLng): Circle | undefined;
  /** Order is unspecified. */
  findMarkersWithin(center: LatLng, radiusMeters: number): Marker[];
  countMarkersWithin(center: LatLng, radiusMeters: number): number;
  /** Returns the items whose position or centre lies in `bounds`. */
  findItemsInBounds(bounds: Bounds): MapItem[];

  /** The item `selectedId` is always in the result, and never in a cluster. */
  getVisibleItems(viewport: Viewport, selectedId?: string): VisibleItems;
}
