import { feature } from 'topojson-client';

import { type ProjectedRing, projectRing } from './ring-projection';

// Required, not imported: the type checker would infer a type for all 3 MB.
const topology: Parameters<
  typeof feature
>[0] = require('world-atlas/land-10m.json');
const { land } = topology.objects;
if (land?.type !== 'GeometryCollection') {
  throw new Error(
    `objects.land must be a GeometryCollection, got ${land?.type}`
  );
}

/** Natural Earth's 1:10m coastlines. */
export const LAND_RINGS: readonly ProjectedRing[] = feature(topology, land)
  .features.flatMap(({ geometry }) =>
    geometry.type === 'MultiPolygon' ? geometry.coordinates.flat() : []
  )
  .map((ring) => projectRing(ring.map(([lng = 0, lat = 0]) => ({ lat, lng }))));
