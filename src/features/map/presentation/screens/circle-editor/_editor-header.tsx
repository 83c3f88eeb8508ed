import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Button } from '@/core/components/button';
import { useTranslate } from '@/core/i18n/use-translate';
import { createStyles } from '@/core/theme/create-styles';

interface EditorHeaderProps {
  readonly title: string;
  readonly onCancel: () => void;
  /** Unset while the draft is invalid, or waits for a position. */
  readonly onSave?: () => void;
}

export function EditorHeader({
  title,
  onCancel,
  onSave,
}: EditorHeaderProps): ReactNode {
  const t = useTranslate();
  const styles = useStyles();

  return (
    <View style={styles.row}>
      <Button
        label={t('common.cancel')}
        tone="plain"
        isCompact
        onPress={onCancel}
        style={styles.cancel}
      />
      <AppText
        role="heading"
        variant="header"
        allowFontScaling={false}
        style={styles.title}
      >
        {title}
      </AppText>
      <Button
        label={t('common.save')}
        isCompact
        isDisabled={!onSave}
        onPress={() => onSave?.()}
      />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -spacing.xs,
  },
  cancel: { marginLeft: -spacing.md },
  title: { flex: 1, textAlign: 'center' },
}));
