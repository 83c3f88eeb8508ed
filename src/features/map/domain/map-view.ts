import type { LatLng } from '@/core/geo/lat-lng';

import type { Marker } from './models/map-item';
import type { Camera, MapStyle, Padding } from './models/viewport';
import type { Cluster } from './models/visible-items';

/** A circle as drawn. An unchanged circle keeps its object identity. */
export interface CircleOverlay {
  readonly id: string;
  readonly center: LatLng;
  readonly radiusMeters: number;
  readonly strokeColor: string;
  /** In dp. */
  readonly strokeWidth: number;
  /** `#RRGGBBAA`. The alpha is `00` when fill is off. */
  readonly fillColor: string;
  readonly zIndex: number;
  /** True while it changes continuously: a draft, a drag, or following. */
  readonly isLive: boolean;
}

/** A highlighted area, drawn above the circles. */
export interface AreaOverlay {
  /** An open ring with short, geodesic edges. It may enclose a pole. */
  readonly outline: readonly LatLng[];
  readonly strokeColor: string;
  readonly fillColor: string;
}

export interface MapViewHandle {
  /**
   * Animates to `camera` under the current padding, then reports
   * `onCameraIdle`. A call before the map is ready is queued.
   */
  moveCamera(camera: Camera, durationMs: number): void;
}

/** The contract of the map adapter, which fills its parent. */
export interface MapAdapterProps {
  readonly initialCamera: Camera;
  readonly mapStyle: MapStyle;
  /**
   * A change leaves the tiles where they are on screen, and reports the new
   * centre of the padded area through `onCameraIdle`.
   */
  readonly padding: Padding;
  readonly circles: readonly CircleOverlay[];
  readonly markers: readonly Marker[];
  readonly clusters: readonly Cluster[];
  readonly highlightedArea?: AreaOverlay;
  readonly selectedMarkerId?: string;
  readonly showsUserLocation: boolean;
  /** Returns a marker's accessible name. */
  readonly getMarkerName: (marker: Marker) => string;

  /** The camera started to move, by a gesture or by `moveCamera`. */
  readonly onCameraMoveStart: () => void;
  /** The camera came to rest. Follows every `onCameraMoveStart`. */
  readonly onCameraIdle: (camera: Camera) => void;
  /** A tap that hit no marker and no cluster. */
  readonly onPress: (position: LatLng) => void;
  /** A long press that started no marker drag. */
  readonly onLongPress: (position: LatLng) => void;
  readonly onMarkerPress: (markerId: string) => void;
  readonly onMarkerDragStart: (markerId: string) => void;
  /** Returns false to refuse the drag, which puts the marker back. */
  readonly onMarkerDragEnd: (markerId: string, position: LatLng) => boolean;
  readonly onClusterPress: (cluster: Cluster) => void;
}
