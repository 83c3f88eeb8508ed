import type { TaskOptions } from '@/core/scheduling/time-slicing';

import { createDamageError, ImportError } from '../import-task';
import type { PlanBuilder } from '../plan-builder';
import { readGpx } from './read-gpx';
import { readKml } from './read-kml';

const COMMENT_OR_ELEMENT_PATTERN = /<!--[^]*?-->|<([\w:]+)/g;
const KML_ROOT_PATTERN = /^(kml|Document|Folder|Placemark)$/;

/** Reads KML or GPX, according to the root element. */
export async function readXml(
  text: string,
  builder: PlanBuilder,
  task: TaskOptions
): Promise<void> {
  const rootName = findRootName(text);
  if (rootName === undefined) throw createDamageError('XML');
  if (rootName === 'gpx') return readGpx(text, builder, task);
  if (KML_ROOT_PATTERN.test(rootName)) return readKml(text, builder, task);
  if (rootName === 'kml:kml') {
    // togeojson finds elements only by their unprefixed names.
    return readKml(text.replace(/<(\/?)kml:/g, '<$1'), builder, task);
  }
  throw new ImportError({ key: 'import.error.unsupported' });
}

function findRootName(text: string): string | undefined {
  for (const [, name] of text.matchAll(COMMENT_OR_ELEMENT_PATTERN)) {
    if (name) return name;
  }
  return undefined;
}
