import { getSquaredDistance, type Vector } from '@/core/geo/vector';

import type { Cap } from './cap';

const LEAF_SIZE = 6;

interface Limits extends Vector {
  readonly chord: number;
}

/** A k-d tree over the centres of caps. A node splits at its first visit. */
export interface CapNode {
  readonly caps: readonly Cap[];
  readonly min: Limits;
  readonly max: Limits;
  /** `null` for a leaf. Read it with {@link getChildren}. */
  children: readonly [CapNode, CapNode] | null | undefined;
}

export function createCapNode(caps: readonly Cap[]): CapNode {
  const min = { x: Infinity, y: Infinity, z: Infinity, chord: Infinity };
  const max = { x: -Infinity, y: -Infinity, z: -Infinity, chord: 0 };
  caps.forEach(({ x, y, z, chord }) => {
    if (x < min.x) min.x = x;
    if (x > max.x) max.x = x;
    if (y < min.y) min.y = y;
    if (y > max.y) max.y = y;
    if (z < min.z) min.z = z;
    if (z > max.z) max.z = z;
    if (chord < min.chord) min.chord = chord;
    if (chord > max.chord) max.chord = chord;
  });
  return { caps, min, max, children: undefined };
}

export function getChildren(node: CapNode): readonly [CapNode, CapNode] | null {
  if (node.children === undefined) node.children = splitNode(node);
  return node.children;
}

function splitNode({ caps, min, max }: CapNode): [CapNode, CapNode] | null {
  if (caps.length <= LEAF_SIZE) return null;
  let axis: keyof Vector = max.x - min.x > max.y - min.y ? 'x' : 'y';
  if (max.z - min.z > max[axis] - min[axis]) axis = 'z';
  const middle = (min[axis] + max[axis]) / 2;
  const lowerCaps: Cap[] = [];
  const upperCaps: Cap[] = [];
  caps.forEach((cap) => (cap[axis] < middle ? lowerCaps : upperCaps).push(cap));
  if (lowerCaps.length === 0) return null;
  return [createCapNode(lowerCaps), createCapNode(upperCaps)];
}

/** A lower bound for the squared distance to any centre in the node. */
export function getMinSquaredDistance(
  { x, y, z }: Vector,
  { min, max }: CapNode
): number {
  const xGap = x < min.x ? min.x - x : x > max.x ? x - max.x : 0;
  const yGap = y < min.y ? min.y - y : y > max.y ? y - max.y : 0;
  const zGap = z < min.z ? min.z - z : z > max.z ? z - max.z : 0;
  return xGap * xGap + yGap * yGap + zGap * zGap;
}

/** An upper bound for the squared distance to any centre in the node. */
export function getMaxSquaredDistance(
  { x, y, z }: Vector,
  { min, max }: CapNode
): number {
  const xGap = Math.max(x - min.x, max.x - x);
  const yGap = Math.max(y - min.y, max.y - y);
  const zGap = Math.max(z - min.z, max.z - z);
  return xGap * xGap + yGap * yGap + zGap * zGap;
}

/** Tells whether any cap of the node contains the unit vector `point`. */
export function isPointCovered(point: Vector, node: CapNode): boolean {
  const { chord } = node.max;
  if (getMinSquaredDistance(point, node) > chord * chord) return false;
  const children = getChildren(node);
  if (children) {
    return (
      isPointCovered(point, children[0]) || isPointCovered(point, children[1])
    );
  }
  return node.caps.some(
    (cap) => getSquaredDistance(point, cap) <= cap.chord * cap.chord
  );
}
