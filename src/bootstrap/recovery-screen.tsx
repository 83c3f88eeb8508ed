import type { ErrorBoundaryProps } from 'expo-router';
import { type ReactNode, useEffect } from 'react';

import { FailureScreen } from '@/core/components/failure-screen';
import { useTranslate } from '@/core/i18n/use-translate';
import { useItemState } from '@/features/map/presentation/map-context';

/** Replaces the routes after a render error. The stores above it live on. */
export function RecoveryScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const t = useTranslate();
  const flushWrites = useItemState((state) => state.flushWrites);

  useEffect(() => {
    void flushWrites();
  }, [flushWrites]);

  return (
    <FailureScreen
      title={t('recovery.title')}
      body={t('recovery.body')}
      onRetry={() => void retry()}
    />
  );
}
