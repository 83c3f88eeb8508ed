import type { CoreServices } from '@/core/context/core-context';
import type { FileAccess } from '@/features/import-export/domain/file-access';
import type { ImportExportServices } from '@/features/import-export/presentation/import-export-context';
import { createImportStore } from '@/features/import-export/presentation/import-store';
import type { ItemStore } from '@/features/map/presentation/stores/item-state';
import type { SettingsStore } from '@/features/settings/presentation/settings-store';

interface ImportExportDependencies {
  readonly fileAccess: FileAccess;
  readonly itemStore: ItemStore;
  readonly settingsStore: SettingsStore;
  readonly core: CoreServices;
}

export function createImportExportServices({
  fileAccess,
  itemStore,
  settingsStore,
  core: { generateId },
}: ImportExportDependencies): ImportExportServices {
  // An export outlives its share sheet, because on Android the receiving app
  // can read the file later.
  fileAccess.deleteExportFiles();
  return {
    fileAccess,
    importStore: createImportStore({
      fileAccess,
      itemStore,
      settingsStore,
      generateId,
    }),
  };
}
