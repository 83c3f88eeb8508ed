import type { Result } from 'neverthrow';
import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Button } from '@/core/components/button';
import { Spinner } from '@/core/components/spinner';
import type { Message } from '@/core/i18n/message';
import { useTranslate } from '@/core/i18n/use-translate';
import { createStyles } from '@/core/theme/create-styles';

import type { PlanOffer } from '../../../domain/plan';
import { useSubscription } from '../../subscription-context';
import { PurchaseForm } from './_purchase-form';

/** About the height of the form, so that the links below it barely move. */
const PLACEHOLDER_HEIGHT = 240;

export function Plans(): ReactNode {
  const t = useTranslate();
  const styles = useStyles();
  const { billing } = useSubscription();
  const [offers, setOffers] = useState<Result<readonly PlanOffer[], Message>>();

  useEffect(() => {
    if (!offers) void billing.getPlans().then(setOffers);
  }, [billing, offers]);

  if (!offers) {
    return (
      <View style={styles.placeholder}>
        <Spinner label={t('paywall.loadingPlans')} />
        <AppText aria-hidden variant="subhead" color="textSecondary">
          {t('paywall.loadingPlans')}
        </AppText>
      </View>
    );
  }
  if (offers.isOk()) return <PurchaseForm offers={offers.value} />;
  return (
    <View role="alert" style={styles.placeholder}>
      <AppText variant="header" style={styles.text}>
        {t('paywall.plansFailed')}
      </AppText>
      <AppText variant="subhead" color="textSecondary" style={styles.text}>
        {t(offers.error)}
      </AppText>
      <Button
        isCompact
        label={t('common.retry')}
        onPress={() => setOffers(undefined)}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  placeholder: {
    minHeight: PLACEHOLDER_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
    borderRadius: radii.card,
    backgroundColor: colors.background,
  },
  text: { textAlign: 'center' },
}));
