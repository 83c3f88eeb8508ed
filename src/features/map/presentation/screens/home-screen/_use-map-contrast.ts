import { darkPalette, lightPalette } from '@/core/theme/palette';
import { useAppTheme } from '@/core/theme/theme';
import { useSettings } from '@/features/settings/presentation/settings-context';

interface MapContrast {
  readonly isMapDark: boolean;
  /** For text and lines drawn straight on the map. */
  readonly foregroundColor: string;
  readonly outlineColor: string;
}

/** Satellite imagery is dark whatever the colour scheme. */
export function useMapContrast(): MapContrast {
  const mapStyle = useSettings((settings) => settings.mapStyle);
  const isMapDark = useAppTheme().isDark || mapStyle === 'satellite';
  const { text, surface } = isMapDark ? darkPalette : lightPalette;
  return { isMapDark, foregroundColor: text, outlineColor: surface };
}
