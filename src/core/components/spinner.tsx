import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { useTranslate } from '@/core/i18n/use-translate';
import { useAppTheme } from '@/core/theme/theme';

interface SpinnerProps {
  readonly label?: string;
  readonly color?: string;
}

export function Spinner({ label, color }: SpinnerProps): ReactNode {
  const t = useTranslate();
  const { colors } = useAppTheme();
  return (
    <ActivityIndicator
      aria-label={label ?? t('common.loading')}
      color={color ?? colors.primary}
    />
  );
}
