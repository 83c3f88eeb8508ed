import type { Bounds } from '@/core/geo/bounds';
import type { LatLng } from '@/core/geo/lat-lng';

import type { Circle, Marker } from './map-item';

/** Crowded markers, or circles too small to see, drawn as one count. */
export interface Cluster {
  /** Stable while the zoom level and the cluster's cell stay the same. */
  readonly id: string;
  readonly position: LatLng;
  readonly itemCount: number;
  /** The box around the members' positions. */
  readonly bounds: Bounds;
}

/** What the map draws for one viewport. Each list has a stable order. */
export interface VisibleItems {
  readonly circles: readonly Circle[];
  readonly markers: readonly Marker[];
  readonly clusters: readonly Cluster[];
  /** Circles in view that are neither drawn nor counted in a cluster. */
  readonly omittedCircleCount: number;
}
