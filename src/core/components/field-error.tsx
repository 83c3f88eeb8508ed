import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/core/accessibility/use-announcement';
import { createStyles } from '@/core/theme/create-styles';

import { AppText } from './app-text';
import { ThemedIcon } from './themed-icon';

export function FieldError({ text }: { readonly text: string }): ReactNode {
  const styles = useStyles();
  useAnnouncement(text);
  return (
    <View role="alert" style={styles.row}>
      <ThemedIcon icon={CircleAlert} color="danger" size="iconSmall" />
      <AppText variant="caption" color="danger" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flex: 1 },
}));
