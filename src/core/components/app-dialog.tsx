import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { Dialog } from 'react-native-paper';

import { createStyles } from '@/core/theme/create-styles';

import { AppText } from './app-text';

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
        <View style={styles.window}>
          <Dialog
            visible
            dismissable={onDismiss !== undefined}
            onDismiss={onDismiss}
            style={styles.dialog}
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

const useStyles = createStyles(
  ({ colors, radii, spacing, sizes, shadows }) => ({
    window: { flex: 1 },
    dialog: {
      alignSelf: 'center',
      width: '88%',
      maxWidth: sizes.sidePanel,
      maxHeight: '90%',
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
  })
);
