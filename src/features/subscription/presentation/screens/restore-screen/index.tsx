import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Card } from '@/core/components/card';
import { Page } from '@/core/components/page';
import { useTranslate } from '@/core/i18n/use-translate';
import { goBack } from '@/core/navigation/go-back';
import { useNotifications } from '@/core/notifications/use-notifications';
import { createStyles } from '@/core/theme/create-styles';

import type { Entitlement } from '../../../domain/entitlement';
import { useSubscription } from '../../subscription-context';
import { CodeStep } from './_code-step';
import { EmailStep } from './_email-step';
import { StoreActions } from './_store-actions';

export function RestoreScreen(): ReactNode {
  const t = useTranslate();
  const styles = useStyles();
  const navigation = useNavigation();
  const { from } = useLocalSearchParams<{ from?: string }>();
  const { entitlementStore } = useSubscription();
  const { showSnackbar } = useNotifications();
  const [email, setEmail] = useState<string>();

  function completeRestore(entitlement: Entitlement | undefined): void {
    if (!entitlement) return;
    entitlementStore.getState().applyEntitlement(entitlement);
    showSnackbar({ key: 'restore.success' });
    // The user can leave this screen while the request is running.
    if (!navigation.isFocused()) return;
    if (from === 'paywall' && router.canDismiss()) {
      router.dismiss(2);
    } else {
      goBack();
    }
  }

  return (
    // iOS presents a sheet, whose insets differ from the window's.
    <SafeAreaProvider>
      <Page title={t('restore.title')}>
        <Card style={styles.form}>
          {email === undefined ? (
            <EmailStep onCodeRequested={setEmail} />
          ) : (
            <CodeStep
              email={email}
              onRestored={completeRestore}
              onChangeEmail={() => setEmail(undefined)}
            />
          )}
        </Card>
        <StoreActions onRestored={completeRestore} />
      </Page>
    </SafeAreaProvider>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  form: { gap: spacing.md, padding: spacing.lg },
}));
