import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppDialog } from '@/core/components/app-dialog';
import { AppText } from '@/core/components/app-text';
import { Button } from '@/core/components/button';
import { CardSegment } from '@/core/components/card';
import { ListRow } from '@/core/components/list-row';
import { Page } from '@/core/components/page';
import { useTranslate } from '@/core/i18n/use-translate';
import { useTheme } from '@/core/theme/theme';

import catalog from '../domain/licence-catalog.json';
import { getLicenceText, type LicensedPackage } from '../domain/licences';

export function LicencesScreen(): ReactNode {
  const t = useTranslate();
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const [selectedPackage, setSelectedPackage] = useState<LicensedPackage>();
  const closeDialog = (): void => setSelectedPackage(undefined);

  return (
    <Page title={t('licences.title')} isScrollable={false}>
      <FlashList
        data={catalog.packages}
        keyExtractor={({ name }) => name}
        contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}
        ListHeaderComponent={
          <AppText color="textSecondary" style={{ marginBottom: spacing.lg }}>
            {t('licences.summary', { count: catalog.packages.length })}
          </AppText>
        }
        renderItem={({ item, index }) => (
          <CardSegment
            isFirst={index === 0}
            isLast={index === catalog.packages.length - 1}
          >
            <ListRow
              title={item.name}
              subtitle={item.licence}
              onPress={() => setSelectedPackage(item)}
            />
          </CardSegment>
        )}
      />
      {selectedPackage && (
        <AppDialog
          title={selectedPackage.name}
          onDismiss={closeDialog}
          actions={
            <Button
              label={t('common.close')}
              tone="neutral"
              onPress={closeDialog}
            />
          }
        >
          <AppText variant="caption" color="textSecondary">
            {getLicenceText(catalog, selectedPackage) ||
              t('licences.noText', { licence: selectedPackage.licence })}
          </AppText>
        </AppDialog>
      )}
    </Page>
  );
}
