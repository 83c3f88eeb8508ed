import fc from 'fast-check';

import { parseCoordinates } from '.';

function expectPosition(text: string, lat: number, lng: number): void {
  const position = parseCoordinates(text)._unsafeUnwrap();
  expect(position.lat).toBeCloseTo(lat, 6);
  expect(position.lng).toBeCloseTo(lng, 6);
}

const getError = (text: string) => parseCoordinates(text)._unsafeUnwrapErr();

describe('parseCoordinates', () => {
  it.each([
    ['51.5, -0.12', 51.5, -0.12],
    ['51.5 -0.12', 51.5, -0.12],
    ['(51.5,-0.12)', 51.5, -0.12],
    ['51.5; −0.12', 51.5, -0.12],
    ['51, -1', 51, -1],
    ['38,79 -9,79', 38.79, -9.79],
    ['38,79; -9,79', 38.79, -9.79],
    ['38,79, -9,79', 38.79, -9.79],
    ['33.95° S, 151.14° E', -33.95, 151.14],
    ['S33.95 E151.14', -33.95, 151.14],
    ['151.14E 33.95S', -33.95, 151.14],
    [`48°51'30"N 2°17'42"E`, 48.858333, 2.295],
    ['48° 51′ 30″ N, 2° 17′ 42″ E', 48.858333, 2.295],
    [`N 48° 51.5' E 002° 17.7'`, 48.858333, 2.295],
    ['geo:48.2,16.37;u=40', 48.2, 16.37],
    ['geo:0,0?q=48.2,16.37(Cafe)', 48.2, 16.37],
  ])('reads the documented spelling %s', expectPosition);

  it.each([
    ['48.30, 2.20', 48.3, 2.2],
    ['51,-1', 51, -1],
    ['51, 5', 51, 5],
    ['51.5,5', 51.5, 5],
    ['38,79,9,79', 38.79, 9.79],
    ['+51.5\t–0.12\n', 51.5, -0.12],
    ['\u200e51.5, \u200e-0.12', 51.5, -0.12],
    ['５１．５，－０．１２', 51.5, -0.12],
    ['33.95s151.14e', -33.95, 151.14],
    ['S33.95E151.14', -33.95, 151.14],
    ['48 51 30 N 2 17 42 E', 48.858333, 2.295],
    ['48:51:30 2:17:42', 48.858333, 2.295],
    [`48º51’30”N 2º17'42''E`, 48.858333, 2.295],
    [`-0°30', -0°15'`, -0.5, -0.25],
    ['Lon: -0.12, Lat: 51.5', 51.5, -0.12],
    ['90, -180', 90, -180],
  ])('reads the variant %s', expectPosition);

  it('offers the swapped pair when longitude comes first', () => {
    expect(getError('151.14, -33.95')).toEqual({
      key: 'coordinates.swapped',
      reason: 'swapped',
      swappedPosition: { lat: -33.95, lng: 151.14 },
    });
  });

  it.each([
    ['51,5', 'ambiguous', 'ambiguousComma'],
    ['38,79,9', 'ambiguous', 'ambiguousSplit'],
    ['51.5', 'incomplete', 'incomplete'],
    ['48° 51', 'incomplete', 'incomplete'],
    ['91, 100', 'invalid', 'lat.outOfRange'],
    ['151.14N 33.95E', 'invalid', 'lat.outOfRange'],
    ['10, 181', 'invalid', 'lng.outOfRange'],
    ['10N 20S', 'invalid', 'sameAxis'],
    ['-33.95 S, 151.14 E', 'invalid', 'signWithHemisphere'],
    [`48°61'N 2°17'E`, 'invalid', 'minutesOutOfRange'],
    [' ', 'unrecognized', 'empty'],
    ['221B Baker Street, London', 'unrecognized', 'unrecognized'],
    ['51.5,0,12', 'unrecognized', 'unrecognized'],
    ['N 48 51 2 17', 'unrecognized', 'unrecognized'],
    ['51.5 N 0.12', 'unrecognized', 'unrecognized'],
    ['[-0.12, 51.5]', 'unrecognized', 'unrecognized'],
    ['48.85 O 2.29 N', 'unrecognized', 'unrecognized'],
  ])('refuses "%s" as %s', (text, reason, key) => {
    expect(getError(text)).toMatchObject({ reason, key: `coordinates.${key}` });
  });

  it('refuses a megabyte of digits and commas', () => {
    expect(getError('1,'.repeat(500_000)).reason).toBe('unrecognized');
  });

  it('reads back any position with any decimal mark and separator', () => {
    const formatMicrodegrees = (value: number, decimalMark: string) =>
      (value / 1e6).toFixed(6).replace('.', decimalMark);
    fc.assert(
      fc.property(
        fc.integer({ min: -90e6, max: 90e6 }),
        fc.integer({ min: -180e6, max: 180e6 }),
        fc.constantFrom('.', ','),
        fc.constantFrom(' ', ',', ', ', ';', '; ', '\t'),
        (lat, lng, decimalMark, separator) => {
          const text = [lat, lng]
            .map((value) => formatMicrodegrees(value, decimalMark))
            .join(separator);
          expectPosition(text, lat / 1e6, lng / 1e6);
        }
      ),
      { seed: 1, numRuns: 1000 }
    );
  });
});

describe('parseCoordinates with a link', () => {
  it.each([
    'https://www.google.com/maps/place/Cafe/@1.5,2.5,17z/data=!3m1!4b1!8m2!3d48.2!4d-16.37!16s',
    'https://www.google.co.uk/maps/place/A/@1.5,2.5,9z/data=!3d3.5!4d4.5!3m5!3d48.2!4d-16.37',
    'https://maps.google.com/?ll=1.5,2.5&q=48.2,-16.37',
    'https://maps.google.com/maps?q=loc:48.2,-16.37+(Cafe)',
    'https://www.google.com/maps/search/?api=1&query=48.2%2C-16.37',
    'https://www.google.com/maps/search/48.2,+-16.37?entry=tts',
    `https://www.google.com/maps/place/48%C2%B012'00%22N+16%C2%B022'12%22W/@1.5,2.5,9z`,
    'https://maps.apple.com/?q=Cafe&sll=1.5,2.5&ll=48.2,-16.37',
    'https://maps.apple.com/place?coordinate=48.2,-16.37&name=100%',
    'https://www.openstreetmap.org/?mlon=-16.37&mlat=48.2#map=12/1.5/2.5',
    'Cafe\nhttps://maps.google.com/?q=48.2,-16.37',
    'geo:1.5,2.5?q=48.2,-16.37',
  ])('reads the pin of %s', (text) => expectPosition(text, 48.2, -16.37));

  it.each([
    'https://www.google.com/maps/@48.2,-16.37,14z',
    'google.de/maps/search/cafe/@48.2,-16.37,14z',
    'https://maps.apple.com/frame?center=48.2,-16.37&span=0.1,0.1',
    'https://www.openstreetmap.org/#map=12/48.2/-16.37',
    'geo:48.2,-16.37,120?z=11',
  ])('reads the view centre of %s', (text) =>
    expectPosition(text, 48.2, -16.37)
  );

  it.each([
    ['https://maps.app.goo.gl/AbCd123', 'shortLink'],
    ['https://osm.org/go/0EEQjE--', 'shortLink'],
    ['https://maps.apple/p/AbCd', 'shortLink'],
    ['https://maps.google.com/?q=12,5th+Avenue', 'linkWithoutPosition'],
    ['geo:0,0?q=221B+Baker+Street', 'linkWithoutPosition'],
    ['geo:0,0?z=3&q=Baker+Street', 'linkWithoutPosition'],
    ['geo:48.2,16.37;crs=moon-2011', 'linkWithoutPosition'],
    ['https://example.com/maps/?ll=37.6,55.7', 'unsupportedLink'],
  ])('explains why %s has no position', (text, key) => {
    expect(getError(text)).toEqual({
      reason: 'link',
      key: `coordinates.${key}`,
    });
  });
});
