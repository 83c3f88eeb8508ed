import {
  expectRelativelyClose,
  getReferenceDestination,
  SPHERE_RADIUS_METERS,
} from './arbitraries';
import {
  type Disc,
  getDiscArea,
  getLensArea,
  measureDiscs,
} from './coverage-support';

const TOLERANCE = 1e-4;
const SPHERE_AREA = 4 * Math.PI * SPHERE_RADIUS_METERS ** 2;

describe('coverage of degenerate sets', () => {
  const createDisc = (lat: number, lng: number, meters: number): Disc => ({
    center: { lat, lng },
    meters,
  });
  const createDiscs = (count: number, create: (index: number) => Disc) =>
    Array.from({ length: count }, (_, index) => create(index));

  it.each([
    ['identical circles', createDiscs(2000, () => createDisc(10, 20, 5000))],
    [
      'both sides of the antimeridian',
      [createDisc(10, 180, 5000), createDisc(10, -180, 5000)],
    ],
    [
      'a pole at many longitudes',
      createDiscs(36, (index) => createDisc(90, index * 10 - 180, 5000)),
    ],
    [
      'centres a few rounding errors apart',
      createDiscs(100, (index) =>
        createDisc(
          40 + (index % 10) * 1e-14,
          20 + Math.floor(index / 10) * 1e-14,
          5000
        )
      ),
    ],
  ])('counts %s as one circle', async (_name, discs) => {
    const { union, common } = await measureDiscs(discs);
    expectRelativelyClose(union, getDiscArea(5000), 1e-9);
    expectRelativelyClose(common, getDiscArea(5000), 1e-9);
  });

  it('takes the outer and the inner of concentric rings', async () => {
    const { union, common } = await measureDiscs(
      [3000, 8000, 1000].map((meters) => createDisc(-90, 0, meters))
    );
    expectRelativelyClose(union, getDiscArea(8000), 1e-9);
    expectRelativelyClose(common, getDiscArea(1000), 1e-9);
  });

  it('gives the whole sphere when no edge is left', async () => {
    const { union, common } = await measureDiscs([
      createDisc(90, 0, 8e6),
      createDisc(-90, 0, 8e6),
      ...createDiscs(4, (index) => createDisc(0, index * 90 - 180, 8e6)),
    ]);
    expectRelativelyClose(union, SPHERE_AREA, 1e-9);
    expect(common).toBe(0);
  });

  it('leaves both poles out of a belt around the equator', async () => {
    const stepMeters = (Math.PI / 3) * SPHERE_RADIUS_METERS;
    const { union } = await measureDiscs(
      createDiscs(6, (index) => createDisc(0, index * 60 - 180, 5e6))
    );
    expectRelativelyClose(
      union,
      6 * (getDiscArea(5e6) - getLensArea(5e6, 5e6, stepMeters)),
      1e-9
    );
  });

  it('measures tiny pairs on opposite sides of the Earth', async () => {
    const discs = [
      { lat: 10, lng: 20 },
      { lat: -10, lng: -160 },
    ].flatMap((center) => [
      { center, meters: 0.001 },
      { center: getReferenceDestination(center, 0.001, 40), meters: 0.001 },
    ]);
    const expectedUnion =
      4 * getDiscArea(0.001) - 2 * getLensArea(0.001, 0.001, 0.001);
    expectRelativelyClose(
      (await measureDiscs(discs)).union,
      expectedUnion,
      TOLERANCE
    );
  });

  it.each([
    ['overlap at its centre', 20_000, 0, 15_000],
    ['meet at its centre', 5000, 0, 0],
    ['leave a hole', 1000, 4000, 0],
  ])(
    'measures 2,000 circles on a 5 km ring that %s',
    async (_name, meters, holeMeters, commonMeters) => {
      const { union, common } = await measureDiscs(
        createDiscs(2000, (index) => ({
          center: getReferenceDestination(
            { lat: 60, lng: 180 },
            5000,
            index * 0.18
          ),
          meters,
        }))
      );
      expectRelativelyClose(
        union,
        getDiscArea(5000 + meters) - getDiscArea(holeMeters),
        TOLERANCE
      );
      expectRelativelyClose(common, getDiscArea(commonMeters), TOLERANCE);
    }
  );
});
