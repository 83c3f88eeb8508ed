import { kml } from '@tmcw/togeojson';
import type { Document } from '@xmldom/xmldom';

import {
  createSubtask,
  type TaskOptions,
} from '@/core/scheduling/time-slicing';

import { addFeature } from '../features/add-feature';
import type { JsonObject } from '../features/json-values';
import { assertItemCount, visitValues } from '../import-task';
import type { PlanBuilder } from '../plan-builder';
import { createStyleResolver, getPinColor } from './kml-styles';
import { splitXml, type XmlFragment } from './split-xml';

const SPLIT_FRACTION = 0.05;
const STYLE_TAG_NAMES = ['Style', 'StyleMap', 'gx:CascadingStyle'];
const RECORD_TAG_NAMES = [
  'Placemark',
  'NetworkLink',
  'GroundOverlay',
  'PhotoOverlay',
  'ScreenOverlay',
];
const POINT_PATTERN = /^\s*([-+]?[\d.]+([eE][-+]?\d+)?\s*(,\s*|$)){2,}$/;
/** togeojson would read the decimal commas of `2,29,48,85` as 2 and 29. */
const DECIMAL_COMMA_PATTERN = /^([^.,]+,){3}[^.]+$/;

export async function readKml(
  text: string,
  builder: PlanBuilder,
  task: TaskOptions
): Promise<void> {
  const { fragments, parseFragment } = await splitXml(
    text,
    'KML',
    [...RECORD_TAG_NAMES, ...STYLE_TAG_NAMES],
    createSubtask(task, 0, SPLIT_FRACTION)
  );
  const records = fragments.filter((fragment) => !isStyle(fragment));
  assertItemCount(records.length);
  const getStyle = createStyleResolver(
    fragments.filter(isStyle),
    parseFragment
  );

  function addRecord({ tagName, text }: XmlFragment, index: number): void {
    const recordNumber = index + 1;
    if (tagName !== 'Placemark') {
      const reason = tagName === 'NetworkLink' ? 'networkLink' : 'overlay';
      return builder.skipRecord(reason, recordNumber);
    }
    if (text.includes('<gx:Track') && !text.includes('<Point')) {
      return builder.skipRecord('track', recordNumber);
    }
    const document = parseFragment(text);
    const extendedData = extractExtendedData(document);
    if (hasMalformedPoint(document)) {
      return builder.skipRecord('invalidPosition', recordNumber);
    }
    const [feature] = kml(document).features;
    const ownProperties = feature?.properties ?? {};
    const styled = { ...getStyle(ownProperties.styleUrl), ...ownProperties };
    const properties = {
      ...extendedData,
      ...styled,
      'marker-color': getPinColor(styled),
      // KML has no convention for the unit of a custom `radius` field.
      radius: undefined,
    };
    addFeature({ ...feature, properties }, recordNumber, builder);
  }

  await visitValues(records, addRecord, createSubtask(task, SPLIT_FRACTION, 1));
}

function isStyle({ tagName }: XmlFragment): boolean {
  return STYLE_TAG_NAMES.includes(tagName);
}

/**
 * Removes a placemark's custom fields and returns them. They are most of its
 * nodes, which togeojson would walk about twenty times.
 */
function extractExtendedData(document: Document): JsonObject {
  const [element] = Array.from(document.getElementsByTagName('ExtendedData'));
  if (!element) return {};
  element.parentNode?.removeChild(element);
  const fields: Record<string, unknown> = {};
  for (const child of Array.from(element.getElementsByTagName('*'))) {
    const field = child.tagName === 'value' ? child.parentElement : child;
    if (child.tagName === 'value' || child.tagName === 'SimpleData') {
      fields[field?.getAttribute('name') ?? ''] = child.textContent;
    }
  }
  return fields;
}

function hasMalformedPoint(document: Document): boolean {
  return Array.from(document.getElementsByTagName('Point')).some((point) => {
    const [coordinates] = Array.from(point.getElementsByTagName('coordinates'));
    const text = coordinates?.textContent?.trim();
    return (
      text && (!POINT_PATTERN.test(text) || DECIMAL_COMMA_PATTERN.test(text))
    );
  });
}
