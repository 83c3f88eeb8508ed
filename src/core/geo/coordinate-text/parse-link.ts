import { err } from 'neverthrow';

import type { CoordinateResult } from './coordinate-error';
import { parsePair, validateUnlabelledPosition } from './parse-pair';

const NUMBER = String.raw`([-+]?\d+(?:\.\d+)?)`;
/** Ends a number, so that `q=12,5th Avenue` is not read as a position. */
const VALUE_END = String.raw`(?= ?\(|[&#/?]|$)`;
const PAIR = String.raw`${NUMBER},[+ ]*${NUMBER}`;

const matchParameter = (names: string): RegExp =>
  new RegExp(`[?&](?:${names})=(?:loc:[+ ]*)?${PAIR}\\+?${VALUE_END}`);
const matchParameters = (latName: string, lngName: string): RegExp =>
  new RegExp(
    `^(?=.*[?&]${latName}=${NUMBER}${VALUE_END})(?=.*[?&]${lngName}=${NUMBER}${VALUE_END})`
  );

/** Each captures latitude, then longitude. */
const PIN_PATTERNS = [
  // Google lists the places visited earlier first, so the last is the pin.
  new RegExp(`^.*!3d${NUMBER}!4d${NUMBER}`),
  matchParameters('mlat', 'mlon'),
  matchParameter('coordinate'),
  matchParameter('q|query|destination|daddr'),
  new RegExp(`/maps/(?:place|search)/${PAIR}${VALUE_END}`),
];
const SEXAGESIMAL_PIN_PATTERN =
  /(?:[?&](?:q|query)=|\/maps\/(?:place|search)\/)([^/?&#°]{1,8}°[^/?&#]*)/;
const VIEW_CENTER_PATTERNS = [
  // Apple's pin, and Google's view centre.
  matchParameter('ll'),
  new RegExp(`/@${PAIR}`),
  new RegExp(String.raw`[#&]map=[\d.]+/${NUMBER}/${NUMBER}`),
  matchParameters('lat', 'lon'),
  matchParameter('center|sll|viewpoint'),
  // `geo:0,0?q=` is a search with no position. Only WGS 84 is accepted.
  new RegExp(
    String.raw`^geo:(?![0.]+,[0.]+\?(?:.*&)?q=)(?!.*;crs=(?!wgs84))${PAIR}(?:,[-\d.]+)?(?=[;?]|$)`,
    'i'
  ),
];

const LINK_PATTERN = /\bgeo:.+|https?:\/\/\S+|^(?:[a-z\d-]+\.)+[a-z]{2,}\/\S*/i;
const SHORT_LINK_PATTERN =
  /^(?:(?:maps\.app\.)?goo\.gl|g\.co|share\.google|maps\.apple\/p|(?:osm|openstreetmap)\.org\/go)\//i;
// Other services are refused, because some write longitude first in `ll=`.
const MAP_LINK_PATTERN =
  /^(?:geo:|(?:(?:maps\.)?google(?:\.[a-z]{2,3}){1,2}|maps\.apple\.com|(?:osm|openstreetmap)\.org)[/?#])/i;

/** Returns the first link in `text`, without its scheme and `www.`. */
export function findLink(text: string): string | undefined {
  return LINK_PATTERN.exec(text)?.[0].replace(
    /^(?:https?:\/\/)?(?:www\.)?/i,
    ''
  );
}

/** Returns the pin of a link from {@link findLink}, else its view centre. */
export function parseLink(link: string): CoordinateResult {
  if (SHORT_LINK_PATTERN.test(link)) {
    return err({ key: 'coordinates.shortLink', reason: 'link' });
  }
  if (!MAP_LINK_PATTERN.test(link)) {
    return err({ key: 'coordinates.unsupportedLink', reason: 'link' });
  }
  const decodedLink = decodeLink(link);
  return (
    findPosition(decodedLink, PIN_PATTERNS) ??
    findSexagesimalPin(decodedLink) ??
    findPosition(decodedLink, VIEW_CENTER_PATTERNS) ??
    err({ key: 'coordinates.linkWithoutPosition', reason: 'link' })
  );
}

function decodeLink(link: string): string {
  try {
    return decodeURIComponent(link);
  } catch {
    // A stray `%` in a place name leaves the coordinates readable.
    return link;
  }
}

function findPosition(
  link: string,
  patterns: readonly RegExp[]
): CoordinateResult | undefined {
  for (const pattern of patterns) {
    const match = pattern.exec(link);
    if (match) {
      return validateUnlabelledPosition(Number(match[1]), Number(match[2]));
    }
  }
  return undefined;
}

function findSexagesimalPin(link: string): CoordinateResult | undefined {
  const [, text = ''] = SEXAGESIMAL_PIN_PATTERN.exec(link) ?? [];
  const result = parsePair(text.replace(/\+/g, ' '));
  return result.isOk() ? result : undefined;
}
