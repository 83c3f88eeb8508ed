import type { ReactNode } from 'react';
import { type TextInputProps, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { BareInput } from '@/core/components/text-field';
import { useTranslate } from '@/core/i18n/use-translate';
import { createStyles } from '@/core/theme/create-styles';

import { MAX_LABEL_LENGTH } from '../../domain/models/map-item';

interface LabelInputProps extends Omit<TextInputProps, 'style'> {
  readonly value: string;
}

/** An item's label, with its length beside it. */
export function LabelInput(inputProps: LabelInputProps): ReactNode {
  const t = useTranslate();
  const styles = useStyles();

  return (
    <View style={styles.row}>
      <BareInput
        label={t('editor.label')}
        placeholder={t('editor.labelPlaceholder')}
        maxLength={MAX_LABEL_LENGTH}
        returnKeyType="done"
        style={styles.input}
        {...inputProps}
      />
      <AppText variant="caption" color="textSecondary">
        {t('editor.labelLength', {
          length: inputProps.value.length,
          max: MAX_LABEL_LENGTH,
        })}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  input: { flex: 1 },
}));
