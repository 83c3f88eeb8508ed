import type { LatLng } from '@/core/geo/lat-lng';
import { unprojectPoint } from '@/core/geo/mercator';

import type { MapItem } from '../models/map-item';
import type { Entry } from './entry';
import { mergeSummaries, summarizeEntries, type Summary } from './summary';

const LEAF_CAPACITY = 32;
/** Tiles at this level are 0.6 m wide, smaller than any cluster cell. */
const MAX_LEVEL = 26;

type Children<Item extends MapItem> = readonly [
  northWest: Quadtree<Item>,
  northEast: Quadtree<Item>,
  southWest: Quadtree<Item>,
  southEast: Quadtree<Item>,
];

/**
 * A Web Mercator tile and the entries in it. The top and bottom rows of tiles
 * reach to the poles.
 *
 * All upkeep is deferred: a leaf is split when a search first descends into
 * it, and drops its removed entries when its summary is next read. So adding
 * 100,000 items costs little more than filling an array.
 */
export class Quadtree<Item extends MapItem> {
  private entries: Entry<Item>[] = [];
  private branch?: { center: LatLng; children: Children<Item> };
  private summary?: Summary;
  private hasRemovedEntries = false;

  constructor(
    readonly level = 0,
    private readonly column = 0,
    private readonly row = 0
  ) {}

  addEntry(entry: Entry<Item>): void {
    this.invalidatePath(entry).entries.push(entry);
  }

  removeEntry(entry: Entry<Item>): void {
    entry.isRemoved = true;
    this.invalidatePath(entry).hasRemovedEntries = true;
  }

  getSummary(): Summary {
    if (this.summary) return this.summary;
    if (this.branch) {
      this.summary = this.branch.children
        .map((child) => child.getSummary())
        .reduce(mergeSummaries);
      if (this.summary.count <= LEAF_CAPACITY) {
        this.entries = this.collectEntries([]);
        this.branch = undefined;
      }
    } else {
      this.summary = summarizeEntries(this.getLeafEntries());
    }
    return this.summary;
  }

  getLeafEntries(): readonly Entry<Item>[] {
    if (this.hasRemovedEntries) {
      this.entries = this.entries.filter((entry) => !entry.isRemoved);
      this.hasRemovedEntries = false;
    }
    return this.entries;
  }

  /** Returns the four subtiles, or `undefined` if this tile stays a leaf. */
  getChildren(): Children<Item> | undefined {
    const summary = this.getSummary();
    if (summary.count <= LEAF_CAPACITY || this.level === MAX_LEVEL) {
      return undefined;
    }
    return this.branch?.children ?? this.splitLeaf(summary);
  }

  /** Appends every entry in this tile to `output`, and returns `output`. */
  collectEntries(output: Entry<Item>[]): Entry<Item>[] {
    if (this.getSummary().count === 0) return output;
    this.entries.forEach((entry) => output.push(entry));
    this.branch?.children.forEach((child) => child.collectEntries(output));
    return output;
  }

  /** Clears each summary above `position`, and returns the leaf there. */
  private invalidatePath(position: LatLng): Quadtree<Item> {
    this.summary = undefined;
    if (!this.branch) return this;
    const { center, children } = this.branch;
    return children[getQuadrant(position, center)].invalidatePath(position);
  }

  private splitLeaf(summary: Summary): Children<Item> {
    const level = this.level + 1;
    const column = 2 * this.column;
    const row = 2 * this.row;
    const center = unprojectPoint({ x: column + 1, y: row + 1 }, 2 ** level);
    const children: Children<Item> = [
      new Quadtree(level, column, row),
      new Quadtree(level, column + 1, row),
      new Quadtree(level, column, row + 1),
      new Quadtree(level, column + 1, row + 1),
    ];

    const { south, west, north, east } = summary;
    const quadrant = getQuadrant({ lat: north, lng: west }, center);
    if (quadrant === getQuadrant({ lat: south, lng: east }, center)) {
      children[quadrant].entries = this.entries;
      children[quadrant].summary = summary;
    } else {
      this.entries.forEach((entry) => {
        children[getQuadrant(entry, center)].entries.push(entry);
      });
    }
    this.entries = [];
    this.branch = { center, children };
    return children;
  }
}

function getQuadrant(position: LatLng, center: LatLng): 0 | 1 | 2 | 3 {
  const isWest = position.lng < center.lng;
  if (position.lat > center.lat) return isWest ? 0 : 1;
  return isWest ? 2 : 3;
}
