import { getLocales } from 'expo-localization';

import type { DeviceLocale } from './device-locale';

export function getDeviceLocale(): DeviceLocale {
  const [locale] = getLocales();
  const decimal = locale.decimalSeparator ?? '.';
  return {
    languageTag: locale.languageTag,
    regionCode: locale.regionCode,
    separators: {
      decimal,
      grouping: locale.digitGroupingSeparator ?? (decimal === ',' ? '.' : ','),
    },
  };
}
