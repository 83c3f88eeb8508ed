import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { useTranslate } from '@/core/i18n/use-translate';
import { useTheme } from '@/core/theme/theme';

export function Spinner({ label }: { readonly label?: string }): ReactNode {
  const t = useTranslate();
  return (
    <ActivityIndicator
      aria-label={label ?? t('common.loading')}
      color={useTheme().colors.primary}
    />
  );
}
