import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/core/theme/create-styles';

import { AppText } from './app-text';
import { IconBadge } from './icon-badge';

interface StatusPanelProps {
  readonly icon: LucideIcon;
  readonly tint?: string;
  readonly title: string;
  readonly body?: string;
  /** Buttons that say what to do next. */
  readonly children?: ReactNode;
}

/** A centred empty, failure or success state. */
export function StatusPanel({
  icon,
  tint,
  title,
  body,
  children,
}: StatusPanelProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.panel}>
      <IconBadge icon={icon} tint={tint} size="badgeLarge" />
      <AppText role="heading" variant="sheetTitle" style={styles.text}>
        {title}
      </AppText>
      {body !== undefined && (
        <AppText color="textSecondary" style={styles.text}>
          {body}
        </AppText>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const useStyles = createStyles(({ spacing, sizes }) => ({
  panel: {
    width: '100%',
    maxWidth: sizes.sidePanel,
    alignSelf: 'center',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  text: { textAlign: 'center' },
  actions: { alignSelf: 'stretch', gap: spacing.sm, marginTop: spacing.md },
}));
