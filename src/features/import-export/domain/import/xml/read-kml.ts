import { kml } from '@tmcw/togeojson';
import type { Document } from '@xmldom/xmldom';

import type { TaskOptions } from '@/core/scheduling/time-slicing';

import { addFeature } from '../features/add-feature';
import { type JsonObject, readText } from '../features/json-values';
import { assertItemCount, createSubtask, visitValues } from '../import-task';
import type { PlanBuilder } from '../plan-builder';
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
const STYLE_ID_PATTERN = /^<[^>]*?[\s:]id\s*=\s*["']([^"']*)/;
const POINT_PATTERN = /^\s*([-+]?[\d.]+([eE][-+]?\d+)?\s*(,\s*|$)){2,}$/;
/** togeojson would read the decimal commas of `2,29,48,85` as 2 and 29. */
const DECIMAL_COMMA_PATTERN = /^([^.,]+,){3}[^.]+$/;
/** My Maps and Earth name a pin's colour in its style id or its image. */
const MY_MAPS_STYLE_PATTERN = /^#icon-\d+-([\dA-F]{6})/;
const EARTH_IMAGE_PATTERN = /[?&]color=([\da-f]{6})/i;
const PIN_IMAGE_PATTERN =
  /\/(red|orange|ylw|grn|green|ltblu|blue?|purple|pink)-[\w-]+\.png$/;
const COLORS_BY_ABBREVIATION: Readonly<Record<string, string>> = {
  ylw: 'yellow',
  grn: 'green',
  ltblu: 'sky',
  blu: 'blue',
};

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
    if (hasMalformedPoint(document)) {
      return builder.skipRecord('invalidPosition', recordNumber);
    }
    const [feature] = kml(document).features;
    const ownProperties = feature?.properties ?? {};
    const styled = { ...getStyle(ownProperties.styleUrl), ...ownProperties };
    const properties = {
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

/** Returns a lookup of shared styles, which parses each on its first use. */
function createStyleResolver(
  styles: readonly XmlFragment[],
  parseFragment: (text: string) => Document
): (styleUrl: unknown) => JsonObject | undefined {
  const textsByUrl = new Map<unknown, string>(
    styles.map(({ text }) => [`#${STYLE_ID_PATTERN.exec(text)?.[1]}`, text])
  );
  const propertiesByUrl = new Map<unknown, JsonObject>();

  return function getStyle(styleUrl): JsonObject | undefined {
    const text = textsByUrl.get(styleUrl);
    if (text !== undefined) {
      // Removing the text first ends a cycle of style maps.
      textsByUrl.delete(styleUrl);
      // togeojson returns a style only as the properties of a placemark.
      const document = parseFragment(`<Placemark>${text}</Placemark>`);
      const properties = kml(document).features[0]?.properties ?? {};
      propertiesByUrl.set(
        styleUrl,
        getStyle(properties.styleUrl) ?? properties
      );
    }
    return propertiesByUrl.get(styleUrl);
  };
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

function getPinColor(style: JsonObject): string | undefined {
  // The colour multiplies the image, so white leaves the image's own.
  const tint = readText(style['icon-color']);
  if (tint && tint.toLowerCase() !== '#ffffff') return tint;
  const imageUrl = readText(style.icon) ?? '';
  const name = PIN_IMAGE_PATTERN.exec(imageUrl)?.[1];
  return (
    MY_MAPS_STYLE_PATTERN.exec(readText(style.styleUrl) ?? '')?.[1] ??
    EARTH_IMAGE_PATTERN.exec(imageUrl)?.[1] ??
    (name && (COLORS_BY_ABBREVIATION[name] ?? name))
  );
}
