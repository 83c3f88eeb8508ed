import { router } from 'expo-router';
import { useMemo } from 'react';

import {
  type CoreServices,
  useCoreServices,
} from '@/core/context/core-context';
import {
  formatPortableCoordinates,
  formatRadius,
} from '@/features/map/domain/measurement-format';
import {
  type Circle,
  getItemPosition,
  type MapItem,
} from '@/features/map/domain/models/map-item';
import { getItemTitle } from '@/features/map/presentation/item-text';
import { useMapServices } from '@/features/map/presentation/map-context';

import { createInsideRequest } from '../domain/export/export-requests';
import { writeExportFiles } from '../domain/export/write-export-files';
import type { ExportFile } from '../domain/file-access';
import { createGeoLink } from '../domain/geo-link';
import { useImportExportServices } from './import-export-context';

interface FileActions {
  /** Opens the file picker, and then the import preview. */
  startImport(): void;
  /** Shares a CSV file of the markers inside `circle`, with distances. */
  exportMarkersInside(circle: Circle): void;
  /** Shares the item as text. */
  shareItem(item: MapItem): void;
}

export function useFileActions(): FileActions {
  const core = useCoreServices();
  const { itemStore } = useMapServices();
  const { fileAccess, importStore } = useImportExportServices();

  return useMemo(() => {
    const { runWithProgress, showSnackbar } = core.notificationStore.getState();
    const reportShareFailure = (): void =>
      showSnackbar({ key: 'export.shareFailed' });

    return {
      startImport() {
        void importStore
          .getState()
          .pickFile()
          .then((isPicked) => isPicked && router.navigate('/import'));
      },

      exportMarkersInside(circle) {
        runWithProgress('export.progress', async (onProgress) => {
          const { items } = itemStore.getState();
          const request = await createInsideRequest(circle, items);
          return writeExportFiles(fileAccess, request, { onProgress });
        }).then(
          (files) => shareFiles(files).catch(reportShareFailure),
          () => showSnackbar({ key: 'export.failed' })
        );
      },

      shareItem(item) {
        fileAccess
          .shareText(formatSharedText(item, core))
          .catch(reportShareFailure);
      },
    };
  }, [core, fileAccess, importStore, itemStore]);
}

async function shareFiles(files: readonly ExportFile[]): Promise<void> {
  for (const file of files) await file.share();
}

function formatSharedText(
  item: MapItem,
  { translate: t, locale }: CoreServices
): string {
  const radiusLines =
    item.kind === 'circle'
      ? [t('export.radius', { radius: formatRadius(item, locale.separators) })]
      : [];
  return [
    getItemTitle(item, t),
    formatPortableCoordinates(getItemPosition(item)),
    ...radiusLines,
    createGeoLink(item),
  ].join('\n');
}
