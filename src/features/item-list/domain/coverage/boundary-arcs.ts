import type { Vector } from '@/core/geo/vector';

import { type Arc, type Cap, FULL_TURN, getEdgePoint } from './cap';
import {
  type CapNode,
  getChildren,
  getMaxSquaredDistance,
  getMinSquaredDistance,
} from './cap-tree';
import { getDirection, getOverlapHalfAngle } from './edge-overlap';

export type SetOperation = 'union' | 'intersection';

/** An arc with a ball around it, for pruning. */
interface BoundedArc extends Arc {
  readonly ballCenter: Vector;
  readonly ballRadius: number;
}

/** The arcs that one cap adds to a boundary. */
export interface CapBoundary {
  readonly arcs: readonly Arc[];
  /** Overlapping caps, including each on which one of the arcs ends. */
  readonly neighbors: readonly Cap[];
}

/**
 * Returns the parts of `cap`'s edge that lie outside all other caps (`union`)
 * or inside all of them (`intersection`). Centres must be distinct.
 */
export function findBoundaryArcs(
  cap: Cap,
  root: CapNode,
  operation: SetOperation
): CapBoundary {
  const isUnion = operation === 'union';
  const neighbors: Cap[] = [];
  let arcs = [createArc(cap, 0, FULL_TURN)];

  function canCutArc(arc: BoundedArc, node: CapNode): boolean {
    const { ballCenter, ballRadius } = arc;
    return isUnion
      ? Math.sqrt(getMinSquaredDistance(ballCenter, node)) - ballRadius <=
          node.max.chord
      : Math.sqrt(getMaxSquaredDistance(ballCenter, node)) + ballRadius >=
          node.min.chord;
  }

  function cutByCap(other: Cap): void {
    const overlap = getOverlapHalfAngle(cap, other);
    const halfAngle = isUnion ? overlap : Math.PI - overlap;
    if (halfAngle === 0) return;
    if (halfAngle === Math.PI) {
      arcs = [];
      return;
    }
    const middle = getDirection(cap, other) + (isUnion ? 0 : Math.PI);
    const start = (middle - halfAngle + FULL_TURN) % FULL_TURN;
    const end = start + 2 * halfAngle;
    const previousArcs = arcs;
    arcs = removeInterval(arcs, start, end);
    if (end > FULL_TURN) arcs = removeInterval(arcs, 0, end - FULL_TURN);
    if (arcs !== previousArcs) neighbors.push(other);
  }

  function cutByNode(node: CapNode): void {
    if (!arcs.some((arc) => canCutArc(arc, node))) return;
    const children = getChildren(node);
    if (!children) {
      node.caps.forEach((other) => {
        if (other !== cap && arcs.length > 0) cutByCap(other);
      });
      return;
    }
    // Near caps go first: each removes about half of the edge.
    const isReversed =
      getMinSquaredDistance(cap, children[1]) <
      getMinSquaredDistance(cap, children[0]);
    cutByNode(children[isReversed ? 1 : 0]);
    cutByNode(children[isReversed ? 0 : 1]);
  }

  cutByNode(root);
  return { arcs, neighbors };
}

function createArc(cap: Cap, start: number, end: number): BoundedArc {
  const halfLength = (cap.chord * (end - start)) / 2;
  return halfLength >= cap.chord
    ? { cap, start, end, ballCenter: cap, ballRadius: cap.chord }
    : {
        cap,
        start,
        end,
        ballCenter: getEdgePoint(cap, (start + end) / 2),
        ballRadius: halfLength,
      };
}

/** Returns `arcs` itself when the interval touches none of them. */
function removeInterval(
  arcs: BoundedArc[],
  start: number,
  end: number
): BoundedArc[] {
  const isCut = (arc: Arc): boolean => arc.start < end && arc.end > start;
  if (!arcs.some(isCut)) return arcs;
  const remainingArcs: BoundedArc[] = [];
  arcs.forEach((arc) => {
    if (!isCut(arc)) {
      remainingArcs.push(arc);
      return;
    }
    if (arc.start < start) {
      remainingArcs.push(createArc(arc.cap, arc.start, start));
    }
    if (arc.end > end) remainingArcs.push(createArc(arc.cap, end, arc.end));
  });
  return remainingArcs;
}
