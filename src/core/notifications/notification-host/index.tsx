import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

import { ConfirmationDialog } from './_confirmation-dialog';
import { SnackbarView } from './_snackbar-view';

interface NotificationHostProps {
  /** The distance in dp from the parent's bottom edge to the snackbar. */
  readonly bottomOffset: number;
}

/**
 * Shows the snackbar and dialog while its screen is on top. Each screen has its
 * own, because iOS presents a modal screen above every view of the root.
 */
export function NotificationHost({
  bottomOffset,
}: NotificationHostProps): ReactNode {
  if (!useIsFocused()) return null;
  return (
    <>
      <SnackbarView bottomOffset={bottomOffset} />
      <ConfirmationDialog />
    </>
  );
}
