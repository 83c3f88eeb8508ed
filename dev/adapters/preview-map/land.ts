import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

import { type ProjectedRing, projectRing } from './ring-projection';

// Required, not imported: the type checker would infer a type for all 3 MB.

const topology: Topology<{
  land: GeometryCollection;
}> = require('world-atlas/land-10m.json');

/** Natural Earth's 1:10m coastlines. */
export const LAND_RINGS: readonly ProjectedRing[] = feature(
  topology,
  topology.objects.land
)
  .features.flatMap(({ geometry }) =>
    geometry.type === 'MultiPolygon' ? geometry.coordinates.flat() : []
  )
  .map((ring) => projectRing(ring.map(([lng = 0, lat = 0]) => ({ lat, lng }))));
