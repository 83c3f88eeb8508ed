import type { DeviceLocale } from '@/core/i18n/device-locale';
import { SWATCH_COLORS } from '@/features/map/domain/models/swatch';
import type { Camera } from '@/features/map/domain/models/viewport';

import regionCenters from './region-centers.json';
import type { Settings } from './settings';

/**
 * `[lat, lng]` of a main city by ISO 3166-1 code. All but the US are from the
 * IANA time zone database's zone.tab, which is in the public domain.
 */
const REGION_CENTERS: Readonly<Record<string, number[]>> = regionCenters;

/** The regions whose road distances are in miles. */
const MILE_REGIONS = new Set(
  'AG AI AS BS BZ DM FK GB GD GG GU IM JE KN KY LC LR MM MP MS SH TC US VC VG VI'.split(
    ' '
  )
);

const CITY_ZOOM = 9.6;
const WORLD_CAMERA: Camera = { lat: 20, lng: 0, zoom: 2 };

export function getDefaultSettings({ regionCode }: DeviceLocale): Settings {
  const region = regionCode ?? '';
  return {
    mapStyle: 'normal',
    defaultUnit: MILE_REGIONS.has(region) ? 'mi' : 'km',
    defaultMarkerColor: SWATCH_COLORS.orange,
    fillEnabled: true,
    lastCamera: getRegionCamera(region),
  };
}

function getRegionCamera(regionCode: string): Camera {
  const [lat, lng] = REGION_CENTERS[regionCode] ?? [];
  if (lat === undefined || lng === undefined) return WORLD_CAMERA;
  return { lat, lng, zoom: CITY_ZOOM };
}
