import { useEffect, useRef, useState } from 'react';

import type { MapItem } from '@/features/map/domain/models/map-item';

import type { ExportFormat } from '../../../domain/export/export-formats';
import { createExportRequest } from '../../../domain/export/export-requests';
import { writeExportFiles } from '../../../domain/export/write-export-files';
import type { ExportFile } from '../../../domain/file-access';
import { useImportExportServices } from '../../import-export-context';

type ExportState =
  | { readonly status: 'choosing' | 'failed' }
  | { readonly status: 'writing'; readonly fraction: number }
  /** The export took several files, which the user shares one by one. */
  | { readonly status: 'split'; readonly files: readonly ExportFile[] };

interface ExportTask {
  readonly state: ExportState;
  startExport(items: readonly MapItem[], format: ExportFormat): Promise<void>;
  shareFile(file: ExportFile): void;
}

/** Runs one export at a time. Unmounting cancels it. */
export function useExport(onShared: () => void): ExportTask {
  const { fileAccess } = useImportExportServices();
  const [state, setState] = useState<ExportState>({ status: 'choosing' });
  const controllerRef = useRef<AbortController>(undefined);
  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    state,

    async startExport(items, format) {
      controllerRef.current = new AbortController();
      setState({ status: 'writing', fraction: 0 });
      try {
        const files = await writeExportFiles(
          fileAccess,
          createExportRequest(items, format),
          {
            signal: controllerRef.current.signal,
            onProgress: (fraction) => setState({ status: 'writing', fraction }),
          }
        );
        if (files.length > 1) {
          setState({ status: 'split', files });
        } else if (files[0]) {
          setState({ status: 'writing', fraction: 1 });
          // iOS cannot present the share sheet from a dialog that is closing.
          await files[0].share();
          onShared();
        }
      } catch {
        setState({ status: 'failed' });
      }
    },

    shareFile(file) {
      file.share().catch(() => setState({ status: 'failed' }));
    },
  };
}
