import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { useTranslate } from '@/core/i18n/use-translate';
import { createStyles } from '@/core/theme/create-styles';
import { useAppTheme } from '@/core/theme/theme';

import { Button } from './button';
import { StatusPanel } from './status-panel';

interface FailureScreenProps {
  readonly title: string;
  readonly body: string;
  readonly onRetry: () => void;
}

export function FailureScreen({
  title,
  body,
  onRetry,
}: FailureScreenProps): ReactNode {
  const t = useTranslate();
  const styles = useStyles();
  const { colors } = useAppTheme();

  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <StatusPanel
        icon={TriangleAlert}
        tint={colors.danger}
        title={title}
        body={body}
      >
        <Button label={t('common.retry')} onPress={onRetry} />
      </StatusPanel>
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  screen: { backgroundColor: colors.background },
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg },
}));
