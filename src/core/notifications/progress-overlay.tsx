import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useAnnouncement } from '@/core/accessibility/use-announcement';
import { AppText } from '@/core/components/app-text';
import { ProgressBar } from '@/core/components/progress-bar';
import { useCoreServices } from '@/core/context/core-context';
import { createStyles } from '@/core/theme/create-styles';

/**
 * Covers the app during long work. It is a plain view, because iOS cannot
 * present a modal while the confirmation that started the work is closing.
 */
export function ProgressOverlay(): ReactNode {
  const { notificationStore, translate: t } = useCoreServices();
  const styles = useStyles();
  const progress = useStore(notificationStore, (state) => state.progress);
  const title = progress && t(progress.titleKey);
  useAnnouncement(title);
  if (!progress || !title) return null;

  return (
    <View role="dialog" aria-modal aria-label={title} style={styles.scrim}>
      <View style={styles.card}>
        <AppText role="heading" variant="sheetTitle">
          {title}
        </AppText>
        <ProgressBar label={title} fraction={progress.fraction} />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  scrim: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    backgroundColor: colors.scrim,
  },
  card: {
    width: '100%',
    maxWidth: sizes.sidePanel,
    gap: spacing.lg,
    padding: spacing.xl,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
}));
