import { kml } from '@tmcw/togeojson';
import type { Document } from '@xmldom/xmldom';

import { type JsonObject, readText } from '../features/json-values';
import type { XmlFragment } from './split-xml';

const STYLE_ID_PATTERN = /^<[^>]*?[\s:]id\s*=\s*["']([^"']*)/;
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

/** Returns a lookup of shared styles, which parses each on its first use. */
export function createStyleResolver(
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

export function getPinColor(style: JsonObject): string | undefined {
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
