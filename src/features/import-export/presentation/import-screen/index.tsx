import Download from 'lucide-react-native/icons/download';
import FileX from 'lucide-react-native/icons/file-x';
import { type ReactNode, useEffect } from 'react';
import { useStore } from 'zustand';

import { useAnnouncement } from '@/core/accessibility/use-announcement';
import { AppText } from '@/core/components/app-text';
import { Button } from '@/core/components/button';
import { Page } from '@/core/components/page';
import { StatusPanel } from '@/core/components/status-panel';
import { useTranslate } from '@/core/i18n/use-translate';
import { goBack } from '@/core/navigation/go-back';
import { createStyles } from '@/core/theme/create-styles';
import { useAppTheme } from '@/core/theme/theme';

import { useImportExportServices } from '../import-export-context';
import { PreviewPage } from './_preview-page';
import { ProgressPage } from './_progress-page';

interface ImportScreenProps {
  /** Names the file or link that another app opened. */
  readonly source?: string;
}

export function ImportScreen({ source }: ImportScreenProps): ReactNode {
  const t = useTranslate();
  const styles = useStyles();
  const { colors } = useAppTheme();
  const { importStore } = useImportExportServices();
  const { step, pickFile, openSource, resetImport } = useStore(importStore);

  useEffect(() => {
    if (source !== undefined) void openSource(source);
  }, [source, openSource]);
  useEffect(() => resetImport, [resetImport]);
  useAnnouncement(step.status === 'failed' ? t(step.error) : undefined);

  switch (step.status) {
    case 'idle':
      return (
        <Page title={t('import.title')}>
          <StatusPanel
            icon={Download}
            title={t('import.idle.title')}
            body={t('import.idle.body')}
          >
            <Button label={t('import.chooseFile')} onPress={pickFile} />
          </StatusPanel>
        </Page>
      );
    case 'reading':
      return (
        <ProgressPage
          title={t('import.reading')}
          fileName={step.fileName}
          fraction={step.fraction}
          onCancel={goBack}
        />
      );
    case 'failed':
      return (
        <Page
          title={t('import.title')}
          footer={<Button label={t('import.chooseFile')} onPress={pickFile} />}
        >
          <StatusPanel
            icon={FileX}
            tint={colors.danger}
            title={t('import.failed')}
            body={t(step.error)}
          >
            <AppText
              variant="caption"
              color="textSecondary"
              style={styles.name}
            >
              {step.fileName}
            </AppText>
          </StatusPanel>
        </Page>
      );
    default:
      return <PreviewPage step={step} />;
  }
}

const useStyles = createStyles(() => ({ name: { textAlign: 'center' } }));
