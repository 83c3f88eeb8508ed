import type { LatLng } from '@/core/geo/lat-lng';
import { EARTH_RADIUS_METERS } from '@/core/geo/sphere';
import { getUnitVector } from '@/core/geo/vector';
import {
  createSubtask,
  forEachInSlices,
  type TaskOptions,
} from '@/core/scheduling/time-slicing';
import {
  type Circle,
  getItemPosition,
  type Marker,
} from '@/features/map/domain/models/map-item';
import { convertRadiusToMeters } from '@/features/map/domain/models/radius';

import { type Cap, createCap } from './cap';
import { type CapNode, createCapNode, isPointCovered } from './cap-tree';
import { getConvexOutline } from './convex-outline';
import { measureRegion } from './measure-region';

export interface Coverage {
  /** The area inside at least one circle. */
  readonly unionSquareMeters: number;
  /** The area inside every circle; unset when there is none. */
  readonly commonArea?: {
    readonly squareMeters: number;
    readonly outline: readonly LatLng[];
  };
  readonly uncoveredMarkers: readonly Marker[];
}

/** A common area below this share of the smallest circle is a tangency. */
const MIN_COMMON_SHARE = 1e-12;
const SPHERE_STERADIANS = 4 * Math.PI;
const SQUARE_METERS_PER_STERADIAN = EARTH_RADIUS_METERS ** 2;

/** Measures `circles` on the sphere. Resolves `undefined` when cancelled. */
export async function computeCoverage(
  circles: readonly Circle[],
  markers: readonly Marker[],
  { signal, onProgress }: TaskOptions = {}
): Promise<Coverage | undefined> {
  const getPhaseOptions = (start: number, end: number): TaskOptions =>
    createSubtask({ signal, onProgress }, start, end);

  const { outerCaps, innerCaps } = await groupConcentricCaps(
    circles,
    getPhaseOptions(0, 0.05)
  );
  const unionTree = createCapNode(outerCaps);
  const unionSquareMeters = await measureUnion(
    unionTree,
    getPhaseOptions(0.05, 0.6)
  );
  const commonArea = await findCommonArea(innerCaps, getPhaseOptions(0.6, 0.7));
  const uncoveredMarkers: Marker[] = [];
  const outcome = await forEachInSlices(
    markers,
    (marker) => {
      if (!isPointCovered(getUnitVector(marker), unionTree)) {
        uncoveredMarkers.push(marker);
      }
    },
    getPhaseOptions(0.7, 1)
  );
  if (outcome === 'cancelled') return undefined;
  return {
    unionSquareMeters,
    commonArea,
    uncoveredMarkers,
  };
}

/** Returns the largest and the smallest cap on each distinct centre. */
async function groupConcentricCaps(
  circles: readonly Circle[],
  options: TaskOptions
): Promise<{ outerCaps: Cap[]; innerCaps: Cap[] }> {
  const outerCaps = new Map<string, Cap>();
  const innerCaps = new Map<string, Cap>();
  await forEachInSlices(
    circles,
    (circle) => {
      const radiusMeters = convertRadiusToMeters(circle);
      const cap = createCap(getItemPosition(circle), radiusMeters);
      const key = `${cap.x},${cap.y},${cap.z}`;
      if (cap.chord > (outerCaps.get(key)?.chord ?? 0)) outerCaps.set(key, cap);
      if (cap.chord < (innerCaps.get(key)?.chord ?? Infinity)) {
        innerCaps.set(key, cap);
      }
    },
    options
  );
  return {
    outerCaps: Array.from(outerCaps.values()),
    innerCaps: Array.from(innerCaps.values()),
  };
}

async function measureUnion(
  tree: CapNode,
  options: TaskOptions
): Promise<number> {
  if (tree.caps.length === 0) return 0;
  const { steradians } = await measureRegion(tree, 'union', options);
  // The union is at least its largest cap, which tells 0 from the whole sphere.
  const lowerBound = (Math.PI * tree.max.chord ** 2) / 2;
  const sphereCount = Math.ceil((lowerBound - steradians) / SPHERE_STERADIANS);
  return (
    (steradians + sphereCount * SPHERE_STERADIANS) * SQUARE_METERS_PER_STERADIAN
  );
}

async function findCommonArea(
  caps: readonly Cap[],
  options: TaskOptions
): Promise<Coverage['commonArea']> {
  const tree = createCapNode(caps);
  const { steradians, arcs } = await measureRegion(
    tree,
    'intersection',
    options
  );
  const smallestCapArea = Math.PI * tree.min.chord ** 2;
  if (steradians <= smallestCapArea * MIN_COMMON_SHARE) return undefined;
  return {
    squareMeters: steradians * SQUARE_METERS_PER_STERADIAN,
    outline: getConvexOutline(arcs),
  };
}
