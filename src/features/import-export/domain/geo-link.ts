import { formatDegrees } from '@/features/map/domain/measurement-format';
import {
  getItemPosition,
  type MapItem,
} from '@/features/map/domain/models/map-item';

/** Android's map apps draw a pin only for `q`, and name it from `(label)`. */
export function createGeoLink(item: MapItem): string {
  const { lat, lng } = getItemPosition(item);
  const pair = `${formatDegrees(lat)},${formatDegrees(lng)}`;
  const label = item.label === null ? '' : `(${encodeLabel(item.label)})`;
  return `geo:${pair}?q=${pair}${label}`;
}

/** Returns the label of a link's `q=lat,lng(label)`, if it has one. */
export function getGeoLinkLabel(link: string): string | undefined {
  const query = new URLSearchParams(link.replace(/^[^?]*/, '')).get('q');
  return /\(([^]*)\)\s*$/.exec(query ?? '')?.[1];
}

function encodeLabel(label: string): string {
  // Unlike encodeURIComponent, this also escapes parentheses.
  return new URLSearchParams({ q: label })
    .toString()
    .slice('q='.length)
    .replace(/\+/g, '%20');
}
