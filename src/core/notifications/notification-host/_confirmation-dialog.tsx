import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { AppDialog } from '@/core/components/app-dialog';
import { AppText } from '@/core/components/app-text';
import { Button } from '@/core/components/button';
import { useCoreServices } from '@/core/context/core-context';
import { playHaptic } from '@/core/haptics/play-haptic';

export function ConfirmationDialog(): ReactNode {
  const { notificationStore, translate: t } = useCoreServices();
  const request = useStore(
    notificationStore,
    (state) => state.confirmations[0]
  );
  if (!request) return null;

  const { answerConfirmation } = notificationStore.getState();
  const { cancelKey = 'common.cancel' } = request;
  return (
    <AppDialog
      title={t(request.title)}
      onDismiss={() => answerConfirmation(false)}
      actions={
        <>
          <Button
            label={t(request.confirmKey)}
            tone={request.isDestructive ? 'danger' : 'primary'}
            onPress={() => {
              playHaptic('confirm');
              answerConfirmation(true);
            }}
          />
          {cancelKey !== null && (
            <Button
              label={t(cancelKey)}
              tone="neutral"
              onPress={() => answerConfirmation(false)}
            />
          )}
        </>
      }
    >
      <AppText color="textSecondary">{t(request.body)}</AppText>
    </AppDialog>
  );
}
