import KeyRound from 'lucide-react-native/icons/key-round';
import { ok } from 'neverthrow';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Button } from '@/core/components/button';
import { FieldError } from '@/core/components/field-error';
import { TextField } from '@/core/components/text-field';
import { useTranslate } from '@/core/i18n/use-translate';
import { useNotifications } from '@/core/notifications/use-notifications';

import type { Entitlement } from '../../../domain/entitlement';
import {
  parseRestoreCode,
  RESTORE_CODE_LENGTH,
} from '../../../domain/restore-input';
import { useSubscription } from '../../subscription-context';
import { useSubmission } from '../../use-submission';

interface CodeStepProps {
  readonly email: string;
  readonly onRestored: (entitlement: Entitlement | undefined) => void;
  readonly onChangeEmail: () => void;
}

export function CodeStep({
  email,
  onRestored,
  onChangeEmail,
}: CodeStepProps): ReactNode {
  const t = useTranslate();
  const { billing } = useSubscription();
  const { showSnackbar } = useNotifications();
  const [codeText, setCodeText] = useState('');
  const redemption = useSubmission();
  const resend = useSubmission();

  function redeemCode(): void {
    void redemption.submitInput(
      parseRestoreCode(codeText),
      (code) => billing.restore(email, code),
      onRestored
    );
  }

  function changeCode(text: string): void {
    setCodeText(text);
    redemption.clearError();
  }

  function resendCode(): void {
    void resend.submitInput(ok(email), billing.restore, () => {
      changeCode('');
      showSnackbar({ key: 'restore.codeResent' });
    });
  }

  return (
    <>
      <AppText color="textSecondary">
        {t('restore.codeBody', { email, length: RESTORE_CODE_LENGTH })}
      </AppText>
      <TextField
        autoFocus
        showsLabel
        label={t('restore.code')}
        icon={KeyRound}
        inputMode="numeric"
        autoComplete="one-time-code"
        value={codeText}
        error={redemption.errorText}
        onChangeText={changeCode}
        onSubmitEditing={redeemCode}
      />
      <Button
        label={t('restore.submitCode')}
        isBusy={redemption.isBusy}
        onPress={redeemCode}
      />
      <View>
        <Button
          isCompact
          tone="plain"
          label={t('restore.resendCode')}
          isBusy={resend.isBusy}
          onPress={resendCode}
        />
        {resend.errorText && <FieldError text={resend.errorText} />}
        <Button
          isCompact
          tone="plain"
          label={t('restore.changeEmail')}
          onPress={onChangeEmail}
        />
      </View>
    </>
  );
}
