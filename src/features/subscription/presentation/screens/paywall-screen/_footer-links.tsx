import { router } from 'expo-router';
import { openBrowserAsync } from 'expo-web-browser';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Touchable } from '@/core/components/touchable';
import { useTranslate } from '@/core/i18n/use-translate';
import { useNotifications } from '@/core/notifications/use-notifications';
import { createStyles } from '@/core/theme/create-styles';

import { useSubscription } from '../../subscription-context';

const LEGAL_PAGES = ['terms', 'privacy'] as const;

export function FooterLinks(): ReactNode {
  const t = useTranslate();
  const styles = useStyles();
  const { apiUrl } = useSubscription();
  const { showSnackbar } = useNotifications();

  function openPage(page: string): void {
    openBrowserAsync(`${apiUrl.replace(/\/$/, '')}/${page}`).catch(() =>
      showSnackbar({ key: 'paywall.pageFailed' })
    );
  }

  return (
    <View style={styles.row}>
      <Touchable
        style={styles.link}
        onPress={() => router.navigate('/restore?from=paywall')}
      >
        <AppText variant="label" color="primary">
          {t('paywall.restore')}
        </AppText>
      </Touchable>
      {LEGAL_PAGES.map((page) => (
        <Touchable
          key={page}
          role="link"
          style={styles.link}
          onPress={() => openPage(page)}
        >
          <AppText variant="label" color="primary">
            {t(`paywall.${page}`)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ spacing, sizes }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  link: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
}));
