import { getDefaultSettings } from './default-settings';
import regionCenters from './region-centers.json';

function getRegionDefaults(regionCode: string | null) {
  const separators = { decimal: '.', grouping: ',' };
  return getDefaultSettings({ languageTag: 'en', regionCode, separators });
}

it.each([
  ['US', 'mi'],
  ['GB', 'mi'],
  ['DE', 'km'],
  ['CA', 'km'],
  [null, 'km'],
])('gives region %s the unit %s', (regionCode, expectedUnit) => {
  expect(getRegionDefaults(regionCode).defaultUnit).toBe(expectedUnit);
});

it.each([
  ['US', 37.76, -122.33],
  ['DE', 52.5, 13.37],
  ['AU', -33.87, 151.22],
])('opens region %s at %d, %d', (regionCode, lat, lng) => {
  const expectedCamera = { lat, lng, zoom: 9.6 };

  expect(getRegionDefaults(regionCode).lastCamera).toEqual(expectedCamera);
});

it.each([null, '419'])('opens on the world for region %s', (regionCode) => {
  expect(getRegionDefaults(regionCode).lastCamera.zoom).toBe(2);
});

it('has a valid centre for every region', () => {
  const invalidRegions = Object.entries(regionCenters).filter(
    ([, [lat, lng]]) => !(Math.abs(lat) <= 85 && Math.abs(lng) <= 180)
  );

  expect(invalidRegions).toEqual([]);
});
