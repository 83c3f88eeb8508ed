import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { getMetersPerDp } from '@/core/geo/mercator';
import { useTranslate } from '@/core/i18n/use-translate';
import { createStyles } from '@/core/theme/create-styles';
import { useSettings } from '@/features/settings/presentation/settings-context';

import { getScaleLength } from '../../../domain/round-values';
import { useViewportState } from '../../map-context';
import { useMapContrast } from './_use-map-contrast';

const MAX_BAR_WIDTH = 96;

export function ScaleBar(): ReactNode {
  const t = useTranslate();
  const styles = useStyles();
  const { foregroundColor } = useMapContrast();
  const defaultUnit = useSettings((settings) => settings.defaultUnit);
  const camera = useViewportState((state) => state.viewport?.camera);
  if (!camera) return null;

  const metersPerDp = getMetersPerDp(camera.lat, camera.zoom);
  const { value, unit, meters } = getScaleLength(
    MAX_BAR_WIDTH * metersPerDp,
    defaultUnit
  );
  return (
    <View aria-hidden style={styles.scale}>
      <AppText
        variant="small"
        allowFontScaling={false}
        style={{ color: foregroundColor }}
      >
        {t('map.scale', { value, unit })}
      </AppText>
      <View
        style={[
          styles.bar,
          { width: meters / metersPerDp, borderColor: foregroundColor },
        ]}
      />
    </View>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  scale: {
    position: 'absolute',
    left: spacing.lg,
    bottom: sizes.mapLogo + spacing.xs,
    pointerEvents: 'none',
  },
  bar: {
    height: spacing.xs + spacing.xxs,
    borderWidth: sizes.hairline,
    borderTopWidth: 0,
  },
}));
