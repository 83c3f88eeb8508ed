import {
  createSubtask,
  forEachInSlices,
  type TaskOptions,
} from '@/core/scheduling/time-slicing';

import { getSweptArea } from './arc-area';
import { findBoundaryArcs, type SetOperation } from './boundary-arcs';
import type { Arc, Cap } from './cap';
import type { CapNode } from './cap-tree';

export interface Region {
  readonly arcs: readonly Arc[];
  /** Modulo 4π. */
  readonly steradians: number;
}

/** Measures the union or the intersection of the tree's caps. */
export async function measureRegion(
  tree: CapNode,
  operation: SetOperation,
  { signal, onProgress }: TaskOptions
): Promise<Region> {
  const components = createComponents();
  const arcs: Arc[] = [];
  await forEachInSlices(
    tree.caps,
    (cap) => {
      const boundary = findBoundaryArcs(cap, tree, operation);
      if (boundary.arcs.length === 0) return;
      boundary.arcs.forEach((arc) => arcs.push(arc));
      boundary.neighbors.forEach((other) =>
        components.mergeComponents(cap, other)
      );
    },
    createSubtask({ signal, onProgress }, 0, 0.9)
  );

  // Each connected boundary has an apex of its own. From a distant apex,
  // rounding would exceed the area of small circles.
  let steradians = 0;
  await forEachInSlices(
    arcs,
    (arc) => {
      steradians += getSweptArea(arc, components.findSmallestCap(arc.cap));
    },
    createSubtask({ signal, onProgress }, 0.9, 1)
  );
  return { arcs, steradians };
}

/** A union-find structure whose root is each component's smallest cap. */
function createComponents(): {
  findSmallestCap(cap: Cap): Cap;
  mergeComponents(first: Cap, second: Cap): void;
} {
  const parents = new Map<Cap, Cap>();

  function findSmallestCap(cap: Cap): Cap {
    let root = cap;
    for (let parent = parents.get(root); parent; parent = parents.get(root)) {
      parents.set(root, parents.get(parent) ?? parent);
      root = parent;
    }
    return root;
  }

  function mergeComponents(first: Cap, second: Cap): void {
    const firstRoot = findSmallestCap(first);
    const secondRoot = findSmallestCap(second);
    if (firstRoot === secondRoot) return;
    if (firstRoot.radius < secondRoot.radius) {
      parents.set(secondRoot, firstRoot);
    } else {
      parents.set(firstRoot, secondRoot);
    }
  }

  return { findSmallestCap, mergeComponents };
}
