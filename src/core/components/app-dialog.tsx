import { type ReactNode, useState } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { Dialog } from 'react-native-paper';

import { useAppSize } from '@/core/theme/app-size';
import { createStyles } from '@/core/theme/create-styles';
import { useAppTheme } from '@/core/theme/theme';

import { AppText } from './app-text';

const MAX_HEIGHT_FRACTION = 0.86;

interface AppDialogProps {
  readonly title: string;
  /** Called by the scrim and the back button. Omit it to block both. */
  readonly onDismiss?: () => void;
  readonly children: ReactNode;
  readonly actions?: ReactNode;
}

/** A dialog that shows for as long as it is mounted. */
export function AppDialog({
  title,
  onDismiss,
  children,
  actions,
}: AppDialogProps): ReactNode {
  const styles = useStyles();
  const { sizes, spacing } = useAppTheme();
  const appSize = useAppSize();
  const [availableHeight, setAvailableHeight] = useState(appSize.height);
  // Paper's iOS surface is two views, on which percentages resolve wrongly.
  const size = {
    width: Math.min(appSize.width - 2 * spacing.xl, sizes.sidePanel),
    maxHeight: availableHeight * MAX_HEIGHT_FRACTION,
  };

  return (
    // The modal keeps touches and screen readers out of the screen below.
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => onDismiss?.()}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.window}>
        <View
          style={styles.window}
          onLayout={(event) =>
            setAvailableHeight(event.nativeEvent.layout.height)
          }
        >
          <Dialog
            visible
            dismissable={onDismiss !== undefined}
            onDismiss={onDismiss}
            style={[styles.dialog, size]}
          >
            <View testID="dialog" style={styles.frame}>
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
              >
                <AppText role="heading" variant="sheetTitle">
                  {title}
                </AppText>
                {children}
                {actions && <View style={styles.actions}>{actions}</View>}
              </ScrollView>
            </View>
          </Dialog>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyles(({ colors, radii, spacing, shadows }) => ({
  window: { flex: 1 },
  dialog: {
    alignSelf: 'center',
    marginHorizontal: 0,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  frame: { flexShrink: 1 },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.xl,
  },
  actions: { gap: spacing.sm, marginTop: spacing.sm },
}));
