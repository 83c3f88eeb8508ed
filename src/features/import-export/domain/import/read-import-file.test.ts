import { randomBytes } from 'node:crypto';

import { buildSourceFile } from '@test/support/fake-file-access';
import {
  buildImportContext,
  exportText,
  readDescriptions,
  readError,
  readPlan,
} from '@test/support/import-export';
import { buildCircle, buildMarker } from '@test/support/item-builders';
import { TextDecoder as ExpoTextDecoder } from 'expo/src/winter/TextDecoder';
import { strToU8, zipSync } from 'fflate';

import { MAX_FILE_BYTE_COUNT, MAX_FILE_ITEM_COUNT } from '../file-limits';
import { readImportFile } from './read-import-file';

const TABLE = 'name,lat,lng\nCafé,1,2\n';
const KML = `<kml>${'<Placemark><Point><coordinates>1,2</coordinates></Point></Placemark>'.repeat(50)}</kml>`;
/** fflate rejects a stated size above 1,032 times the compressed size. */
const INCOMPRESSIBLE_TEXT = randomBytes(200_000).toString('hex');

/** Returns a KMZ whose directory states `byteCount` as the inflated size. */
function createArchive(byteCount: number, text = KML): Buffer {
  const archive = Buffer.from(zipSync({ 'doc.kml': strToU8(text) }));
  archive.writeUInt32LE(byteCount, archive.indexOf('PK\x01\x02') + 24);
  return archive;
}

it.each<[string, string | Uint8Array, string]>([
  ['an empty file', '', 'empty'],
  ['white space', '\ufeff \r\n', 'empty'],
  ['a header alone', 'name,lat,lng\n', 'noPlaces'],
  ['an empty KML document', '<kml><Document/></kml>', 'noPlaces'],
  ['an address list', 'name,address\nShop,High Street\n', 'noCoordinates'],
  ['a web page', '<!DOCTYPE html><html></html>', 'unsupported'],
  ['other JSON', '[{"a":1}]', 'unsupported'],
  ['a PDF', Buffer.from('%PDF-1.7\n\xe2\xe3', 'latin1'), 'unsupported'],
  ['a workbook', zipSync({ 'xl/workbook.xml': strToU8('<a/>') }), 'workbook'],
  ['an archive without KML', zipSync({ 'a.csv': strToU8(TABLE) }), 'noKml'],
  ['a truncated archive', createArchive(KML.length).subarray(0, 80), 'damaged'],
  ['an archive that understates its size', createArchive(100), 'damaged'],
  [
    'an archive that inflates too far',
    createArchive(MAX_FILE_BYTE_COUNT + 1, INCOMPRESSIBLE_TEXT),
    'tooLarge',
  ],
  ['mismatched tags', KML.replace('</Point>', '</Line>'), 'damaged'],
])('names the cause for %s', async (_description, content, cause) => {
  expect((await readError(content)).key).toBe(`import.error.${cause}`);
});

it.each(['backup', 'geojson', 'kml', 'gpx'] as const)(
  'refuses a %s file truncated anywhere',
  async (format) => {
    const text = await exportText([buildMarker(), buildCircle()], format);

    for (let length = text.trimEnd().length - 1; length > 60; length -= 7) {
      const error = await readError(text.slice(0, length));
      expect(error.key).toBe('import.error.damaged');
    }
  }
);

describe.each([
  ['Node', TextDecoder],
  ['Expo', ExpoTextDecoder],
])("with %s's TextDecoder", (_name, decoder) => {
  beforeEach(() => {
    jest
      .spyOn(globalThis, 'TextDecoder')
      .mockImplementation((...args) => new decoder(...args) as TextDecoder);
  });
  afterEach(() => jest.restoreAllMocks());

  it.each([
    ['Windows-1252', Buffer.from(TABLE, 'latin1')],
    ['UTF-16', Buffer.from(`\ufeff${TABLE}`, 'utf16le')],
    ['unmarked UTF-16', Buffer.from('lat,lng\n1,2', 'utf16le')],
  ])('refuses %s', async (_encoding, bytes) => {
    expect((await readError(bytes)).key).toBe('import.error.encoding');
  });

  it('decodes characters that span two slices', async () => {
    const text = `\ufeffname,lat,lng\n${'語語語😀😀é,1,2\n'.repeat(9000)}`;

    expect(new Set(await readDescriptions(text))).toEqual(
      new Set(['語語語😀😀é @ 1, 2'])
    );
  });
});

it('refuses an oversized file without reading it', async () => {
  const file = {
    ...buildSourceFile(TABLE),
    byteCount: MAX_FILE_BYTE_COUNT + 1,
    readBytes: jest.fn(),
  };

  const result = await readImportFile(file, buildImportContext());

  expect(result._unsafeUnwrapErr()).toEqual({
    key: 'import.error.tooLarge',
    params: { max: 100 },
  });
  expect(file.readBytes).not.toHaveBeenCalled();
});

it.each([
  ['CSV', 'lat,lng\n', '1,2\n', ''],
  ['GPX', '<gpx>', '<wpt/>', '</gpx>'],
  ['KML', '<kml>', '<Placemark/>', '</kml>'],
  ['GeoJSON', '{"type":"FeatureCollection","features":[', '{"id":1},', '{}]}'],
])('refuses too many items in %s', async (_format, header, record, footer) => {
  const text = header + record.repeat(MAX_FILE_ITEM_COUNT + 1) + footer;

  expect(await readError(text)).toEqual({
    key: 'import.error.tooManyItems',
    params: { max: 250_000 },
  });
});

it('accepts the largest number of items, not counting blank rows', async () => {
  const text = `lat,lng\n${'1.5,2.5\n,\n'.repeat(MAX_FILE_ITEM_COUNT)}`;

  expect((await readPlan(text)).markerCount).toBe(MAX_FILE_ITEM_COUNT);
});

it('reports a file that cannot be read', async () => {
  const readBytes = () => Promise.reject(new Error('Permission denied'));
  const file = { ...buildSourceFile(TABLE), readBytes };

  const result = await readImportFile(file, buildImportContext());

  expect(result._unsafeUnwrapErr().key).toBe('import.error.unreadable');
});
