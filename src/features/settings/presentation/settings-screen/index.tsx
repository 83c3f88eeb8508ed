import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { AppText } from '@/core/components/app-text';
import { Card, Separator } from '@/core/components/card';
import { ListRow } from '@/core/components/list-row';
import { Page } from '@/core/components/page';
import { SectionTitle } from '@/core/components/section-title';
import { useCoreServices } from '@/core/context/core-context';
import { SubscriptionCard } from '@/features/subscription/presentation/components/subscription-card';

import { DeleteAllCard } from './_delete-all-card';
import { DrawingCard } from './_drawing-card';

export function SettingsScreen(): ReactNode {
  const { translate: t, appVersion } = useCoreServices();
  return (
    <Page title={t('settings.title')}>
      <SubscriptionCard />

      <SectionTitle>{t('settings.drawing')}</SectionTitle>
      <DrawingCard />

      <SectionTitle>{t('settings.privacy')}</SectionTitle>
      <Card isPadded>
        <AppText variant="subhead" color="textSecondary">
          {t('ads.consentNotice')}
        </AppText>
      </Card>
      <DeleteAllCard />

      <SectionTitle>{t('settings.about')}</SectionTitle>
      <Card>
        <ListRow
          title={t('settings.version')}
          trailing={<AppText color="textSecondary">{appVersion}</AppText>}
        />
        <Separator />
        <ListRow
          title={t('settings.licences')}
          onPress={() => router.navigate('/licences')}
        />
      </Card>
    </Page>
  );
}
