import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { type ReactNode, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useAnnouncement } from '@/core/accessibility/use-announcement';
import { Button } from '@/core/components/button';
import { StatusPanel } from '@/core/components/status-panel';
import { useTranslate } from '@/core/i18n/use-translate';
import { goBack } from '@/core/navigation/go-back';
import { useNotifications } from '@/core/notifications/use-notifications';
import { useAppTheme } from '@/core/theme/theme';

import { useSubscription } from '../../subscription-context';
import { RestoreEmail } from './_restore-email';

export function SuccessPanel(): ReactNode {
  const t = useTranslate();
  const { colors } = useAppTheme();
  const { purchaseStore } = useSubscription();
  const purchase = useStore(purchaseStore, (state) => state.purchase);
  const [isEditingEmail, setIsEditingEmail] = useState(false);
  const { dismissSnackbar } = useNotifications();
  useAnnouncement(t('paywall.success.title'));

  useEffect(() => {
    // The snackbar that announces a late purchase would repeat this panel.
    if (purchase.status === 'purchased') dismissSnackbar();
  }, [purchase.status, dismissSnackbar]);

  return (
    <StatusPanel
      icon={Check}
      tint={colors.success}
      title={t('paywall.success.title')}
      body={t('paywall.success.body')}
    >
      {purchase.status === 'purchased' && (
        <RestoreEmail
          email={purchase.email}
          isEditing={isEditingEmail}
          onEditingChange={setIsEditingEmail}
        />
      )}
      {!isEditingEmail && (
        <Button label={t('paywall.continue')} onPress={goBack} />
      )}
    </StatusPanel>
  );
}

export function PendingPanel({
  status,
}: {
  readonly status: 'pending' | 'unconfirmed';
}): ReactNode {
  const t = useTranslate();
  const { resetPurchase } = useSubscription().purchaseStore.getState();
  const title = t(`paywall.${status}.title`);
  useAnnouncement(title);

  return (
    <StatusPanel
      icon={Hourglass}
      title={title}
      body={t(`paywall.${status}.body`)}
    >
      <Button label={t('paywall.continue')} onPress={goBack} />
      {/* A store never reports that a parent declined a pending purchase. */}
      <Button
        tone="plain"
        label={t('paywall.backToPlans')}
        onPress={resetPurchase}
      />
    </StatusPanel>
  );
}
