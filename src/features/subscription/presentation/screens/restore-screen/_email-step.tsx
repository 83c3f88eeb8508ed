import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { AppText } from '@/core/components/app-text';
import { Button } from '@/core/components/button';
import { useTranslate } from '@/core/i18n/use-translate';

import { parseEmail } from '../../../domain/restore-input';
import { EmailField } from '../../components/email-field';
import { useSubscription } from '../../subscription-context';
import { useSubmission } from '../../use-submission';

export function EmailStep({
  onCodeRequested,
}: {
  readonly onCodeRequested: (email: string) => void;
}): ReactNode {
  const t = useTranslate();
  const { billing, purchaseStore } = useSubscription();
  const { emailText, setEmailText } = useStore(purchaseStore);
  const { isBusy, errorText, clearError, submitInput } = useSubmission();

  function requestCode(): void {
    void submitInput(parseEmail(emailText), billing.restore, (_, email) =>
      onCodeRequested(email)
    );
  }

  return (
    <>
      <AppText color="textSecondary">{t('restore.emailBody')}</AppText>
      <EmailField
        showsLabel
        value={emailText}
        error={errorText}
        enterKeyHint="send"
        onSubmitEditing={requestCode}
        onChangeText={(text) => {
          setEmailText(text);
          clearError();
        }}
      />
      <Button
        label={t('restore.sendCode')}
        isBusy={isBusy}
        onPress={requestCode}
      />
    </>
  );
}
