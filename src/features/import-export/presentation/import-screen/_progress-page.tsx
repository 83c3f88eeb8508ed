import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';

import { Button } from '@/core/components/button';
import { Page } from '@/core/components/page';
import { ProgressBar } from '@/core/components/progress-bar';
import { StatusPanel } from '@/core/components/status-panel';
import { useTranslate } from '@/core/i18n/use-translate';

interface ProgressPageProps {
  readonly title: string;
  readonly fileName?: string;
  readonly fraction: number;
  readonly onCancel: () => void;
}

export function ProgressPage({
  title,
  fileName,
  fraction,
  onCancel,
}: ProgressPageProps): ReactNode {
  const t = useTranslate();
  return (
    <Page
      title={t('import.title')}
      footer={
        <Button tone="neutral" label={t('common.cancel')} onPress={onCancel} />
      }
    >
      <StatusPanel icon={Download} title={title} body={fileName}>
        <ProgressBar label={title} fraction={fraction} />
      </StatusPanel>
    </Page>
  );
}
