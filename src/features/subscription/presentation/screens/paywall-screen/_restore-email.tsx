import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Button } from '@/core/components/button';
import { useTranslate } from '@/core/i18n/use-translate';
import { createStyles } from '@/core/theme/create-styles';

import { parseEmail } from '../../../domain/restore-input';
import { EmailField } from '../../components/email-field';
import { useSubscription } from '../../subscription-context';
import { useSubmission } from '../../use-submission';

interface RestoreEmailProps {
  readonly email: string | undefined;
  readonly isEditing: boolean;
  readonly onEditingChange: (isEditing: boolean) => void;
}

/** Shows the purchase's e-mail back, and lets the purchaser correct it. */
export function RestoreEmail({
  email,
  isEditing,
  onEditingChange,
}: RestoreEmailProps): ReactNode {
  const t = useTranslate();
  const styles = useStyles();
  const { billing, purchaseStore } = useSubscription();
  const { isBusy, errorText, clearError, submitInput } = useSubmission();
  const [text, setText] = useState(email ?? '');

  function saveEmail(): void {
    void submitInput(parseEmail(text), billing.correctEmail, (savedEmail) => {
      purchaseStore.getState().completePurchase(savedEmail);
      onEditingChange(false);
    });
  }

  if (isEditing) {
    return (
      <View style={styles.form}>
        <EmailField
          autoFocus
          showsLabel
          value={text}
          error={errorText}
          onSubmitEditing={saveEmail}
          onChangeText={(nextText) => {
            setText(nextText);
            clearError();
          }}
        />
        <Button
          label={t('paywall.success.saveEmail')}
          isBusy={isBusy}
          onPress={saveEmail}
        />
        <Button
          tone="plain"
          label={t('common.cancel')}
          onPress={() => onEditingChange(false)}
        />
      </View>
    );
  }

  return (
    <View style={styles.summary}>
      <AppText variant="caption" color="textSecondary" style={styles.text}>
        {t(email ? 'paywall.success.emailCaption' : 'paywall.success.noEmail')}
      </AppText>
      {email && (
        <AppText variant="header" style={styles.text}>
          {email}
        </AppText>
      )}
      <Button
        isCompact
        tone="plain"
        label={t(`paywall.success.${email ? 'changeEmail' : 'addEmail'}`)}
        onPress={() => onEditingChange(true)}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  form: { gap: spacing.sm },
  summary: {
    gap: spacing.xs,
    marginBottom: spacing.sm,
    padding: spacing.lg,
    paddingBottom: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.background,
  },
  text: { textAlign: 'center' },
}));
