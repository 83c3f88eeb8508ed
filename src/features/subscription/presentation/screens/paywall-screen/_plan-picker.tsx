import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Touchable } from '@/core/components/touchable';
import { playHaptic } from '@/core/haptics/play-haptic';
import { useTranslate } from '@/core/i18n/use-translate';
import { createStyles } from '@/core/theme/create-styles';
import { useAppTheme } from '@/core/theme/theme';

import {
  computeAnnualSaving,
  type Plan,
  type PlanOffer,
} from '../../../domain/plan';

const MIN_CARD_WIDTH = 128;

interface PlanPickerProps {
  readonly offers: readonly PlanOffer[];
  readonly selectedPlan: Plan;
  readonly isDisabled: boolean;
  readonly onSelect: (plan: Plan) => void;
}

export function PlanPicker({
  offers,
  selectedPlan,
  isDisabled,
  onSelect,
}: PlanPickerProps): ReactNode {
  const t = useTranslate();
  const styles = useStyles();
  const { maxChromeFontScale } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  const percentage = computeAnnualSaving(offers);

  return (
    <View role="radiogroup" aria-label={t('paywall.plans')} style={styles.row}>
      {offers.map(({ plan, displayPrice }) => (
        <Touchable
          key={plan}
          role="radio"
          aria-label={t(`plan.${plan}.name`)}
          accessibilityValue={{
            text: `${displayPrice} ${t(`plan.${plan}.period`)}`,
          }}
          aria-checked={plan === selectedPlan}
          disabled={isDisabled}
          onPress={() => {
            playHaptic('select');
            onSelect(plan);
          }}
          style={[
            styles.card,
            { flexBasis: MIN_CARD_WIDTH * fontScale },
            plan === selectedPlan && styles.selectedCard,
          ]}
        >
          <View style={styles.badgeSlot}>
            {plan === 'annual' && percentage !== undefined && (
              <View style={styles.badge}>
                <AppText
                  variant="small"
                  color="onPrimary"
                  maxFontSizeMultiplier={maxChromeFontScale}
                >
                  {t('plan.saving', { percentage })}
                </AppText>
              </View>
            )}
          </View>
          <AppText variant="row">{t(`plan.${plan}.name`)}</AppText>
          <AppText variant="figure">{displayPrice}</AppText>
          <AppText variant="caption" color="textSecondary">
            {t(`plan.${plan}.period`)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing, sizes }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  card: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg - sizes.border,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderColor: colors.separator,
  },
  selectedCard: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
  // The badge grows upwards from here, away from the plan's name.
  badgeSlot: { height: 0 },
  badge: {
    position: 'absolute',
    bottom: 0,
    right: 0,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
}));
