import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Card, Separator } from '@/core/components/card';
import { SwitchRow } from '@/core/components/switch-row';
import { useTranslate } from '@/core/i18n/use-translate';
import { createStyles } from '@/core/theme/create-styles';
import { SwatchPicker } from '@/features/map/presentation/components/swatch-picker';
import { UnitPicker } from '@/features/map/presentation/components/unit-picker';
import { openPaywall } from '@/features/subscription/presentation/open-paywall';
import { useIsPremium } from '@/features/subscription/presentation/subscription-context';

import { useSettings, useSettingsStore } from '../settings-context';

export function DrawingCard(): ReactNode {
  const t = useTranslate();
  const styles = useStyles();
  const isPremium = useIsPremium();
  const settings = useSettings((allSettings) => allSettings);
  const { updateSettings } = useSettingsStore().getState();

  return (
    <Card>
      <View style={styles.unitRow}>
        <AppText variant="row">{t('settings.defaultUnit')}</AppText>
        <UnitPicker
          label={t('settings.defaultUnit')}
          value={settings.defaultUnit}
          onChange={(defaultUnit) => updateSettings({ defaultUnit })}
        />
      </View>
      <Separator />
      <View style={styles.colorRow}>
        <AppText variant="row" style={styles.colorLabel}>
          {t('settings.defaultMarkerColor')}
        </AppText>
        <SwatchPicker
          label={t('settings.defaultMarkerColor')}
          value={settings.defaultMarkerColor}
          onChange={(defaultMarkerColor) =>
            updateSettings({ defaultMarkerColor })
          }
        />
      </View>
      <Separator />
      <SwitchRow
        label={t('settings.circleFill')}
        value={settings.fillEnabled}
        isLocked={!isPremium}
        onChange={(fillEnabled) =>
          isPremium ? updateSettings({ fillEnabled }) : openPaywall()
        }
      />
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  unitRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  colorRow: {
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
  },
  colorLabel: { paddingHorizontal: spacing.sm },
}));
