import type { ReactNode } from 'react';
import { Snackbar } from 'react-native-paper';
import { useStore } from 'zustand';

import { useAnnouncement } from '@/core/accessibility/use-announcement';
import { AppText } from '@/core/components/app-text';
import { useCoreServices } from '@/core/context/core-context';
import { useAppSize } from '@/core/theme/app-size';
import { createStyles } from '@/core/theme/create-styles';
import { useAppTheme } from '@/core/theme/theme';

export function SnackbarView({
  bottomOffset,
}: {
  readonly bottomOffset: number;
}): ReactNode {
  const { notificationStore, translate: t } = useCoreServices();
  const styles = useStyles();
  const { maxChromeFontScale, sizes, spacing } = useAppTheme();
  // Paper's iOS surface is two views, of which `maxWidth` reaches only one.
  const width = Math.min(useAppSize().width, sizes.sidePanel) - 2 * spacing.lg;
  const snackbar = useStore(notificationStore, (state) => state.snackbar);
  const text = snackbar && t(snackbar.message);
  useAnnouncement(text);
  if (!snackbar) return null;

  const { action } = snackbar;
  return (
    <Snackbar
      visible
      // The store owns the timeout, so that it spans screen changes.
      duration={Infinity}
      onDismiss={() => {
        // Paper calls this after the action, which may show a new snackbar.
        const state = notificationStore.getState();
        if (state.snackbar === snackbar) state.dismissSnackbar();
      }}
      action={
        action && {
          label: t(action.labelKey),
          accessibilityLabel: t(action.labelKey),
          labelStyle: styles.actionLabel,
          maxFontSizeMultiplier: maxChromeFontScale,
          contentStyle: styles.action,
          onPress: action.onPress,
        }
      }
      wrapperStyle={[styles.wrapper, { bottom: bottomOffset }]}
      style={[styles.snackbar, { width }]}
    >
      <AppText
        color="onInverseSurface"
        maxFontSizeMultiplier={maxChromeFontScale}
      >
        {text}
      </AppText>
    </Snackbar>
  );
}

const useStyles = createStyles(({ radii, sizes, typography }) => ({
  wrapper: {
    alignItems: 'center',
    paddingBottom: 0,
    paddingHorizontal: 0,
  },
  snackbar: {
    marginHorizontal: 0,
    borderRadius: radii.card,
  },
  action: { minHeight: sizes.touchTarget },
  actionLabel: typography.button,
}));
