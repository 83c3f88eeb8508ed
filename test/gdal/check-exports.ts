/**
 * Reads exports with GDAL's `ogrinfo`, which shares no code with the app.
 * Needs GDAL with SpatiaLite (Debian's `gdal-bin`).
 */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';

import { EARTH_RADIUS_METERS } from '@/core/geo/sphere';
import type { ExportFormat } from '@/features/import-export/domain/export/export-formats';
import type { MapItem } from '@/features/map/domain/models/map-item';

import { exportText } from '../support/import-export';
import { buildCircle, buildMarker } from '../support/item-builders';

const AREA_TOLERANCE = 0.005;
/** Label, latitude, longitude and radius in km. */
const CASES = [
  ['One metre', 51.5, -0.12, 0.001],
  ['City', 51.5, -0.12, 12],
  ['East of the antimeridian', -17, -179.9, 100],
  ['West of the antimeridian', 65, 178, 900],
  ['On the antimeridian', 0, 180, 5],
  ['Touching the antimeridian', 0, 179, 111.195],
  ['Around the north pole', 51.5, -0.12, 5000],
  ['Around the south pole', -80, 170, 2000],
  ['On the pole', 90, 0, 300],
  ['Just around the pole', 89, 30, 111.196],
  ['Just short of the pole', 89, 150, 111.195],
  ['Largest', 10, 180, 8000],
] as const;
const circles = CASES.map(([label, centerLat, centerLng, kilometers]) =>
  buildCircle({ label, centerLat, centerLng, radiusValue: String(kilometers) })
);

const outputDirectory = mkdtempSync(join(tmpdir(), 'ringmark-gdal-'));
after(() => rmSync(outputDirectory, { recursive: true }));

/** Returns the values of the one-column result of `sql`. */
async function queryExport(
  items: readonly MapItem[],
  format: ExportFormat,
  sql: string,
  options: string[] = []
): Promise<string[]> {
  const path = join(outputDirectory, `Ringmark.${format}`);
  writeFileSync(path, await exportText(items, format));
  const output = execFileSync(
    'ogrinfo',
    ['-ro', '-q', ...options, '-dialect', 'SQLite', '-sql', sql, path],
    { encoding: 'utf8' }
  );
  return Array.from(output.matchAll(/^ +value \(\w+\) = (.*)$/gm), (m) => m[1]);
}

for (const format of ['geojson', 'kml'] as const) {
  for (const circle of circles) {
    test(`${format}: "${circle.label}" is valid and has its area`, async () => {
      // A cylindrical equal-area projection of the app's sphere. Segmentising
      // keeps each edge straight in degrees, as other tools draw it.
      const projection = `+proj=cea +R=${EARTH_RADIUS_METERS}`;
      const source = `+proj=longlat +R=${EARTH_RADIUS_METERS}`;
      const area = `ST_Area(ST_Transform(ST_Segmentize(CastToXY(geometry), 0.05), 0, NULL, '${source}', '${projection}'))`;
      const [value] = await queryExport(
        [circle],
        format,
        `SELECT ST_IsValid(geometry) || ' ' || ${area} AS value FROM Ringmark`
      );

      const [isValid, actualArea] = value.split(' ').map(Number);
      const angle = (Number(circle.radiusValue) * 1000) / EARTH_RADIUS_METERS;
      const expectedArea =
        Math.PI * (2 * EARTH_RADIUS_METERS * Math.sin(angle / 2)) ** 2;
      assert.equal(isValid, 1);
      assert.ok(
        Math.abs(actualArea / expectedArea - 1) < AREA_TOLERANCE,
        `area must be within 0.5% of ${expectedArea}, got ${actualArea}`
      );
    });
  }
}

for (const [format, layer, options] of [
  ['geojson', 'Ringmark', []],
  ['kml', 'Ringmark', []],
  ['gpx', 'waypoints', []],
  [
    'csv',
    'Ringmark',
    ['-oo', 'X_POSSIBLE_NAMES=longitude', '-oo', 'Y_POSSIBLE_NAMES=latitude'],
  ],
] as const) {
  test(`${format}: a marker keeps its label and position`, async () => {
    const label = 'Café <"A", B> & 語';
    const sql = `SELECT name || '|' || ST_Y(geometry) || '|' || ST_X(geometry) AS value FROM ${layer}`;

    const values = await queryExport([buildMarker({ label })], format, sql, [
      ...options,
    ]);

    assert.deepEqual(values, [`${label}|51.5|-0.12`]);
  });
}
