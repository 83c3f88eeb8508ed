import {
  readDescriptions,
  readPlan,
  readSkips,
} from '@test/support/import-export';
import { circle } from '@turf/turf';
import { strToU8, zipSync } from 'fflate';

import { SWATCH_COLORS } from '@/features/map/domain/models/swatch';

const POINT = '<Point><coordinates>2.25, 48.5, 0</coordinates></Point>';
const RING = circle([2.25, 48.5], 3, { steps: 36 }).geometry.coordinates[0];
const BLUE_ICON = '<IconStyle><color>ffff0000</color></IconStyle>';

const writeKml = (body: string) =>
  `<?xml version="1.0"?><kml xmlns="http://www.opengis.net/kml/2.2"><Document>${body}</Document></kml>`;
const writeGpx = (body: string) =>
  `<gpx xmlns="http://www.topografix.com/GPX/1/1" xmlns:g="http://www.garmin.com/xmlschemas/GpxExtensions/v3">${body}</gpx>`;
const writePlacemark = (body: string) => `<Placemark>${body}</Placemark>`;
const writeLine = (ring: number[][]) =>
  `<LineString><coordinates>${ring.join(' ')}</coordinates></LineString>`;

describe('KML', () => {
  it.each([
    ['a shared style', `<Style id="a">${BLUE_ICON}</Style>`],
    [
      'a style map',
      `<StyleMap id="a"><Pair><styleUrl>#b</styleUrl></Pair></StyleMap><Style id="b">${BLUE_ICON}</Style>`,
    ],
    [
      'a cascading style',
      `<gx:CascadingStyle kml:id="a" xmlns:kml="k"><Style>${BLUE_ICON}</Style></gx:CascadingStyle>`,
    ],
    [
      'a pin image',
      '<Style id="a"><IconStyle><Icon><href>kml/blu-circle.png</href></Icon></IconStyle></Style>',
    ],
  ])('takes the colour from %s', async (_description, style) => {
    const placemark = writePlacemark(`<styleUrl>#a</styleUrl>${POINT}`);

    const { items } = await readPlan(writeKml(placemark + style));

    expect(items).toMatchObject([{ color: SWATCH_COLORS.blue }]);
  });

  it.each([
    ['a closed line', writeLine(RING)],
    [
      'a polygon',
      `<Polygon><outerBoundaryIs><LinearRing><coordinates>${RING.join(' ')}</coordinates></LinearRing></outerBoundaryIs></Polygon>`,
    ],
  ])('reads %s that fits a circle', async (_description, geometry) => {
    expect(await readDescriptions(writeKml(writePlacemark(geometry)))).toEqual([
      'null @ 48.5, 2.25 3 km',
    ]);
  });

  it('ignores tags inside comments and CDATA', async () => {
    const name = '<name><![CDATA[A </Placemark> & B]]></name>';
    const body = `<!-- ${writePlacemark(POINT)} -->${writePlacemark(name + POINT)}`;

    expect(await readDescriptions(writeKml(body))).toEqual([
      'A </Placemark> & B @ 48.5, 2.25',
    ]);
  });

  it('counts each entry that it does not import', async () => {
    const entries = [
      writePlacemark('<address>1 High Street</address>'),
      writePlacemark(writeLine(RING.slice(0, 20))),
      writePlacemark('<Point><coordinates>2,25,48,5</coordinates></Point>'),
      '<Placemark/>',
      '<NetworkLink><Link><href>map.kml</href></Link></NetworkLink>',
      '<GroundOverlay></GroundOverlay>',
    ];

    expect(await readSkips(writeKml(entries.join('')))).toEqual({
      addressOnly: [1],
      track: [2],
      invalidPosition: [3],
      noPosition: [4],
      networkLink: [5],
      overlay: [6],
    });
  });

  it('reads every KML file in a KMZ', async () => {
    const createEntry = (name: string) =>
      strToU8(writeKml(writePlacemark(`<name>${name}</name>${POINT}`)));
    const archive = zipSync({
      'doc.kml': createEntry('First'),
      'images/pin.png': new Uint8Array([0x89, 0xff]),
      'layers/Second.KML': createEntry('Second'),
      '__MACOSX/._doc.kml': new Uint8Array([0, 5, 22, 7]),
    });

    expect(await readDescriptions(archive)).toEqual([
      'First @ 48.5, 2.25',
      'Second @ 48.5, 2.25',
    ]);
  });
});

describe('GPX', () => {
  it("reads Garmin's proximity under any prefix", async () => {
    const waypoint =
      '<wpt lat="48.5" lon="2.25"><name>Reef</name><extensions><g:WaypointExtension><g:Proximity>250</g:Proximity></g:WaypointExtension></extensions></wpt>';

    expect(await readDescriptions(writeGpx(waypoint))).toEqual([
      'Reef @ 48.5, 2.25 0.25 km',
    ]);
  });

  it('reads a decimal comma', async () => {
    expect(
      await readDescriptions(writeGpx('<wpt lat="48,5" lon="2,25"/>'))
    ).toEqual(['null @ 48.5, 2.25']);
  });

  it('counts tracks, routes and unusable waypoints', async () => {
    const body =
      '<wpt lat="95" lon="200"/><wpt/><rte/><trk><trkseg><trkpt lat="1" lon="2"/></trkseg></trk>';

    expect(await readSkips(writeGpx(body))).toEqual({
      outOfRange: [1],
      noPosition: [2],
      track: [3, 4],
    });
  });
});
