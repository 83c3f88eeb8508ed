import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { AppDialog } from '@/core/components/app-dialog';
import { ProgressBar } from '@/core/components/progress-bar';
import { useCoreServices } from '@/core/context/core-context';

export function ProgressOverlay(): ReactNode {
  const { notificationStore, translate: t } = useCoreServices();
  const progress = useStore(notificationStore, (state) => state.progress);
  if (!progress) return null;

  const title = t(progress.titleKey);
  return (
    <AppDialog title={title}>
      <ProgressBar label={title} fraction={progress.fraction} />
    </AppDialog>
  );
}
