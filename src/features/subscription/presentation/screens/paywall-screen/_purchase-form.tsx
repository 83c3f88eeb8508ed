import { type ReactNode, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { useStore } from 'zustand';

import { useAnnouncement } from '@/core/accessibility/use-announcement';
import { AppText } from '@/core/components/app-text';
import { Button } from '@/core/components/button';
import { FieldError } from '@/core/components/field-error';
import type { Message } from '@/core/i18n/message';
import { useTranslate } from '@/core/i18n/use-translate';
import { createStyles } from '@/core/theme/create-styles';

import type { Plan, PlanOffer } from '../../../domain/plan';
import { parseOptionalEmail } from '../../../domain/restore-input';
import { EmailField } from '../../components/email-field';
import { useSubscription } from '../../subscription-context';
import { PlanPicker } from './_plan-picker';

export function PurchaseForm({
  offers,
}: {
  readonly offers: readonly PlanOffer[];
}): ReactNode {
  const t = useTranslate();
  const styles = useStyles();
  const { purchase, emailText, setEmailText, startPurchase } = useStore(
    useSubscription().purchaseStore
  );
  const [selectedPlan, setSelectedPlan] = useState<Plan>();
  const [emailError, setEmailError] = useState<Message>();
  const isPurchasing = purchase.status === 'purchasing';
  const notice =
    purchase.status === 'purchasing' || purchase.status === 'cancelled'
      ? t(`paywall.${purchase.status}`)
      : undefined;
  useAnnouncement(notice);

  const offer = offers.find(({ plan }) => plan === selectedPlan) ?? offers[0];
  if (!offer) return null;

  function submitPurchase(plan: Plan): void {
    parseOptionalEmail(emailText).match((email) => {
      Keyboard.dismiss();
      void startPurchase(plan, email);
    }, setEmailError);
  }

  return (
    <View style={styles.form}>
      <PlanPicker
        offers={offers}
        selectedPlan={offer.plan}
        isDisabled={isPurchasing}
        onSelect={setSelectedPlan}
      />
      <View style={styles.email}>
        <EmailField
          value={emailText}
          placeholder={t('paywall.emailPlaceholder')}
          readOnly={isPurchasing}
          enterKeyHint="done"
          error={emailError && t(emailError)}
          onChangeText={(text) => {
            setEmailText(text);
            setEmailError(undefined);
          }}
        />
        {!emailError && (
          <AppText variant="caption" color="textSecondary">
            {t('paywall.emailHint')}
          </AppText>
        )}
      </View>
      {purchase.status === 'failed' && (
        <View style={[styles.notice, styles.failure]}>
          <FieldError text={t(purchase.error)} />
        </View>
      )}
      {notice !== undefined && (
        <View role="status" style={styles.notice}>
          <AppText variant="notice" style={styles.centered}>
            {notice}
          </AppText>
        </View>
      )}
      <Button
        label={t('paywall.subscribe')}
        isBusy={isPurchasing}
        onPress={() => submitPurchase(offer.plan)}
      />
      <AppText variant="caption" color="textSecondary" style={styles.centered}>
        {t(`plan.${offer.plan}.renewal`, { price: offer.displayPrice })}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  form: { gap: spacing.md },
  email: { gap: spacing.xs },
  notice: {
    padding: spacing.md,
    borderRadius: radii.field,
    backgroundColor: colors.primaryTint,
  },
  failure: { backgroundColor: colors.dangerTint },
  centered: { textAlign: 'center' },
}));
