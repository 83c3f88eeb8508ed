import { createRequiredContext } from '@/core/context/create-required-context';

import type { FileAccess } from '../domain/file-access';

export interface ImportExportServices {
  readonly fileAccess: FileAccess;
}

export const [ImportExportContext, useImportExportServices] =
  createRequiredContext<ImportExportServices>('ImportExportContext');
