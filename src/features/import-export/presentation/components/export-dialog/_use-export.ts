import { useEffect, useRef, useState } from 'react';

import type { MessageKey } from '@/core/i18n/message';
import type { MapItem } from '@/features/map/domain/models/map-item';

import type { ExportFormat } from '../../../domain/export/export-formats';
import { createExportRequest } from '../../../domain/export/export-requests';
import { writeExportFiles } from '../../../domain/export/write-export-files';
import type { ExportFile } from '../../../domain/file-access';
import { useImportExportServices } from '../../import-export-context';

type ExportState =
  | { readonly status: 'choosing' }
  | { readonly status: 'writing'; readonly fraction: number }
  /** The export took several files, which the user shares one by one. */
  | { readonly status: 'split'; readonly files: readonly ExportFile[] };

interface ExportTask {
  readonly state: ExportState;
  /** The failure of the last write or share. */
  readonly errorKey: MessageKey | undefined;
  startExport(items: readonly MapItem[], format: ExportFormat): Promise<void>;
  /** Resolves with false when sharing fails. */
  shareFile(file: ExportFile): Promise<boolean>;
}

/** Runs one export at a time. Unmounting cancels it. */
export function useExport(onShared: () => void): ExportTask {
  const { fileAccess } = useImportExportServices();
  const [state, setState] = useState<ExportState>({ status: 'choosing' });
  const [errorKey, setErrorKey] = useState<MessageKey>();
  const controllerRef = useRef<AbortController>(undefined);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function writeFiles(
    items: readonly MapItem[],
    format: ExportFormat
  ): Promise<ExportFile[]> {
    controllerRef.current = new AbortController();
    setErrorKey(undefined);
    setState({ status: 'writing', fraction: 0 });
    try {
      return await writeExportFiles(
        fileAccess,
        createExportRequest(items, format),
        {
          signal: controllerRef.current.signal,
          onProgress: (fraction) => setState({ status: 'writing', fraction }),
        }
      );
    } catch {
      setErrorKey('export.failed');
      return [];
    }
  }

  async function shareFile(file: ExportFile): Promise<boolean> {
    setErrorKey(undefined);
    try {
      await file.share();
      return true;
    } catch {
      setErrorKey('export.shareFailed');
      return false;
    }
  }

  async function startExport(
    items: readonly MapItem[],
    format: ExportFormat
  ): Promise<void> {
    const files = await writeFiles(items, format);
    if (files.length > 1) return setState({ status: 'split', files });
    if (files[0]) {
      setState({ status: 'writing', fraction: 1 });
      // iOS cannot present the share sheet from a dialog that is closing.
      if (await shareFile(files[0])) return onShared();
    }
    setState({ status: 'choosing' });
  }

  return { state, errorKey, startExport, shareFile };
}
