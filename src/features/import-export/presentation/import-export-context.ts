import { createRequiredContext } from '@/core/context/create-required-context';

import type { FileAccess } from '../domain/file-access';
import type { ImportStore } from './import-state';

export interface ImportExportServices {
  readonly fileAccess: FileAccess;
  readonly importStore: ImportStore;
}

export const [ImportExportContext, useImportExportServices] =
  createRequiredContext<ImportExportServices>('ImportExportContext');
