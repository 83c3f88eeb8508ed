import CreditCard from 'lucide-react-native/icons/credit-card';
import Store from 'lucide-react-native/icons/store';
import { ok } from 'neverthrow';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card, Separator } from '@/core/components/card';
import { FieldError } from '@/core/components/field-error';
import { IconBadge } from '@/core/components/icon-badge';
import { ListRow } from '@/core/components/list-row';
import { SectionTitle } from '@/core/components/section-title';
import { Spinner } from '@/core/components/spinner';
import { useTranslate } from '@/core/i18n/use-translate';
import { createStyles } from '@/core/theme/create-styles';

import type { Entitlement } from '../../../domain/entitlement';
import { useSubscription } from '../../subscription-context';
import { useOpenManagementPage } from '../../use-open-management-page';
import { useSubmission } from '../../use-submission';

export function StoreActions({
  onRestored,
}: {
  readonly onRestored: (entitlement: Entitlement | undefined) => void;
}): ReactNode {
  const t = useTranslate();
  const styles = useStyles();
  const { billing } = useSubscription();
  const { isBusy, errorText, submitInput } = useSubmission();
  const openManagement = useOpenManagementPage();

  return (
    <View style={styles.section}>
      <SectionTitle>{t('restore.storeSection')}</SectionTitle>
      <Card>
        <ListRow
          title={t('restore.fromStore')}
          subtitle={t('restore.fromStoreHint')}
          leading={<IconBadge icon={Store} />}
          trailing={isBusy ? <Spinner /> : undefined}
          onPress={() =>
            submitInput(ok(), billing.restoreFromStore, onRestored)
          }
        />
        {errorText && (
          <View style={styles.error}>
            <FieldError text={errorText} />
          </View>
        )}
        <Separator />
        <ListRow
          title={t('restore.manage')}
          subtitle={t('restore.manageHint')}
          leading={<IconBadge icon={CreditCard} />}
          onPress={openManagement}
        />
      </Card>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  section: { marginTop: spacing.sm },
  error: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
}));
