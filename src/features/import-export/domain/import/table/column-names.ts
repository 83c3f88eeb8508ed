import { findSourceUnit, type SourceUnit } from '../source-radius';
import type { ColumnRole, Row } from './table';

type HeaderRole = ColumnRole | 'pair' | 'x' | 'y';

/** Patterns on a normalised header, the most specific first. */
const ROLE_PATTERNS: Record<HeaderRole, readonly RegExp[]> = {
  pair: [
    /^(gps )?(coord(inate)?s?|location|position|point|gps|wkt|geometry)$/,
    /\b(lat(itude)? ?(and )?(lng|lon|long|longitude)|(lng|lon|long|longitude) ?lat(itude)?)\b/,
  ],
  lat: [/\b(lat|latt?itude|latitud|latitudine|breite|breitengrad)\b/],
  lng: [
    /\b(lng|lon|longitude|longitud|longitudine|länge|längengrad)\b|\blong( deg| dd)?$/,
  ],
  x: [/^(point )?x( coord(inate)?)?$/],
  y: [/^(point )?y( coord(inate)?)?$/],
  label: [
    /^(name|label|title|nom|nombre|nome|naam|bezeichnung)$/,
    /\b(name|label|title)\b/,
    /^(place|site|location|store|shop|customer|description|city)$/,
  ],
  radius: [/^(?!.*\bunits?$).*\b(radius|rayon|raggio)/],
  unit: [/^radius units?$/, /^(units?|uom)$/],
  color: [/\b(colou?r|farbe|couleur)\b/],
  id: [/^(uu)?id$/],
  zIndex: [/^z index$/],
  createdAt: [/^created at$/],
  updatedAt: [/^updated at$/],
};

/** Turns `centerLat`, `CENTER_LAT` and `Center (lat)` into `center lat`. */
function normalizeHeader(cell: string): string {
  return cell
    .normalize('NFC')
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/[^a-zà-ÿ]+/g, ' ')
    .trim();
}

/** Returns the columns that match a role's most specific pattern. */
export function findColumns(header: Row, role: HeaderRole): number[] {
  const names = header.map(normalizeHeader);
  for (const pattern of ROLE_PATTERNS[role]) {
    const indexes = names.flatMap((name, index) =>
      pattern.test(name) ? [index] : []
    );
    if (indexes.length > 0) return indexes;
  }
  return [];
}

/** Reads the unit of `radius_km`, `Radius (miles)` or `radiusMeters`. */
export function findHeaderUnit(cell: string): SourceUnit | undefined {
  const name = normalizeHeader(cell).replace('radius', ' ');
  return [name, ...name.split(' ')].map(findSourceUnit).find(Boolean);
}

export function isLongitudeFirst(cell: string): boolean {
  return /\b(lng|lon|long|longitude) ?(and )?lat|\bx ?y\b/.test(
    normalizeHeader(cell)
  );
}
