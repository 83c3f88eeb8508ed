import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/core/components/icon-button';
import { TextField } from '@/core/components/text-field';
import { useTranslate } from '@/core/i18n/use-translate';
import { createStyles } from '@/core/theme/create-styles';

interface SavedSearchInputProps {
  readonly value: string;
  readonly onChange: (text: string) => void;
}

export function SavedSearchInput({
  value,
  onChange,
}: SavedSearchInputProps): ReactNode {
  const t = useTranslate();
  const styles = useStyles();
  return (
    <TextField
      label={t('saved.search')}
      placeholder={t('saved.searchPlaceholder')}
      icon={Search}
      value={value}
      onChangeText={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value !== '' && (
          <View style={styles.clearButton}>
            <IconButton
              icon={X}
              label={t('saved.clearSearch')}
              appearance="plain"
              color="textSecondary"
              onPress={() => onChange('')}
            />
          </View>
        )
      }
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  clearButton: { marginRight: -spacing.md },
}));
