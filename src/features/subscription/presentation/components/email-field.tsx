import Mail from 'lucide-react-native/icons/mail';
import type { ComponentProps, ReactNode } from 'react';

import { TextField } from '@/core/components/text-field';
import { useTranslate } from '@/core/i18n/use-translate';

export function EmailField(
  props: Omit<ComponentProps<typeof TextField>, 'label'>
): ReactNode {
  const t = useTranslate();
  return (
    <TextField
      label={t('paywall.email')}
      placeholder={t('restore.emailPlaceholder')}
      icon={Mail}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
