import {
  createSubtask,
  type TaskOptions,
} from '@/core/scheduling/time-slicing';
import { parseJson } from '@/core/storage/parse-json';

import {
  assertItemCount,
  createDamageError,
  ImportError,
  visitRanges,
  visitValues,
} from '../import-task';
import type { PlanBuilder } from '../plan-builder';
import { addFeature } from './add-feature';
import { isJsonObject, readArray, readText } from './json-values';

const PARSE_FRACTION = 0.3;
const BATCH_LENGTH = 32 * 1024;
const FEATURES_START_PATTERN = /"features"\s*:\s*\[/;
const TYPE_PATTERN =
  /^(Feature|GeometryCollection|(Multi)?(Point|LineString|Polygon))$/;
/** WGS 84, and the datums within two metres of it. */
const CRS_PATTERN = /(CRS:?84|4326|4979|4258|4269|4283|7844)$/i;

export async function readGeoJson(
  text: string,
  builder: PlanBuilder,
  task: TaskOptions
): Promise<void> {
  const features = await parseFeatures(
    text,
    createSubtask(task, 0, PARSE_FRACTION)
  );
  assertItemCount(features.length);
  await visitValues(
    features,
    (feature, index) => addFeature(feature, index + 1, builder),
    createSubtask(task, PARSE_FRACTION, 1)
  );
}

/**
 * One `JSON.parse` of a large file would block the UI, so features are parsed
 * in batches. A batch ends at what looks like the end of a feature, and that it
 * parses proves the guess. The last call takes whatever remains.
 */
async function parseFeatures(
  text: string,
  task: TaskOptions
): Promise<unknown[]> {
  const head = findCollectionHead(text);
  const features: unknown[] = [];
  const boundaryPattern =
    /\}\s*,(?=\s*\{\s*"(type"\s*:\s*"Feature"|id"|geometry"|properties"|bbox"))/g;
  let cursor = head.length;
  let canSplit = head !== '';

  function parseBatch(_start: number, end: number): void {
    if (!canSplit || end <= cursor) return;
    boundaryPattern.lastIndex = end;
    const batch = boundaryPattern.test(text)
      ? parseJson(`[${text.slice(cursor, boundaryPattern.lastIndex - 1)}]`)
      : undefined;
    canSplit = batch !== undefined;
    if (!canSplit) return;
    features.push(...readArray(batch));
    cursor = boundaryPattern.lastIndex;
    assertItemCount(features.length);
  }

  await visitRanges(text.length, BATCH_LENGTH, parseBatch, task);
  return features.concat(listFeatures(parseJson(head + text.slice(cursor))));
}

/** Returns the text up to the root object's first feature, or nothing. */
function findCollectionHead(text: string): string {
  const match = FEATURES_START_PATTERN.exec(text.slice(0, BATCH_LENGTH));
  const head = match ? text.slice(0, match.index + match[0].length) : '';
  return parseJson(`${head}]}`) === undefined ? '' : head;
}

function listFeatures(root: unknown): readonly unknown[] {
  if (root === undefined) throw createDamageError('GeoJSON');
  if (isJsonObject(root) && root.type === 'FeatureCollection') {
    assertDegrees(root.crs);
    return readArray(root.features);
  }
  const features = Array.isArray(root) ? root : [root];
  if (features.length > 0 && !features.some(isGeoJsonObject)) {
    throw new ImportError({ key: 'import.error.unsupported' });
  }
  return features;
}

function isGeoJsonObject(value: unknown): boolean {
  return isJsonObject(value) && TYPE_PATTERN.test(readText(value.type) ?? '');
}

function assertDegrees(crs: unknown): void {
  if (!isJsonObject(crs) || !isJsonObject(crs.properties)) return;
  const name = readText(crs.properties.name ?? crs.properties.code);
  if (name !== undefined && !CRS_PATTERN.test(name)) {
    throw new ImportError({ key: 'import.error.crs', params: { name } });
  }
}
