import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { BrandMark } from '@/core/components/brand-mark';
import { Card, Separator } from '@/core/components/card';
import { ListRow } from '@/core/components/list-row';
import { useCoreServices } from '@/core/context/core-context';
import { useAppTheme } from '@/core/theme/theme';

import { describeEntitlement } from '../describe-entitlement';
import { openPaywall } from '../open-paywall';
import { useSubscription } from '../subscription-context';
import { useOpenManagementPage } from '../use-open-management-page';

export function SubscriptionCard(): ReactNode {
  const { translate: t, locale } = useCoreServices();
  const { sizes } = useAppTheme();
  const { entitlementStore } = useSubscription();
  const resolved = useStore(entitlementStore, (state) => state.resolved);
  const openManagement = useOpenManagementPage();
  const { title, subtitle } = describeEntitlement(resolved, t, locale);

  return (
    <Card>
      <ListRow
        title={title}
        subtitle={subtitle}
        leading={<BrandMark size={sizes.touchTarget} />}
        onPress={resolved.isPremium ? undefined : openPaywall}
      />
      <Separator />
      <ListRow
        title={t('subscription.manageOrRestore')}
        titleColor="primary"
        onPress={
          resolved.isPremium
            ? openManagement
            : () => router.navigate('/restore')
        }
      />
    </Card>
  );
}
