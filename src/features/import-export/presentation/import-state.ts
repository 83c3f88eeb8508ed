import type { StoreApi } from 'zustand/vanilla';

import type { Message } from '@/core/i18n/message';
import type { MapItem } from '@/features/map/domain/models/map-item';
import type { Radius } from '@/features/map/domain/models/radius';

import type { ImportPreview } from '../domain/import/import-plan';
import type { TableChoices } from '../domain/import/table/table';

export interface PreviewStep {
  /** `planning` shows the last preview while a changed choice is applied. */
  readonly status: 'preview' | 'planning' | 'saving';
  /** Unset for a link. */
  readonly fileName?: string;
  readonly preview: ImportPreview;
  readonly fraction: number;
  readonly saveError?: Message;
}

export type ImportStep =
  | { readonly status: 'idle' }
  | {
      readonly status: 'reading';
      readonly fileName?: string;
      readonly fraction: number;
    }
  | {
      readonly status: 'failed';
      readonly fileName?: string;
      readonly error: Message;
    }
  | PreviewStep;

/** One import at a time: each action cancels the one that is running. */
export interface ImportState {
  readonly step: ImportStep;

  /** Starts to read the picked file; false when the user picked none. */
  pickFile(): Promise<boolean>;
  /** Reads the file or `geo:` link in the import route's `source` parameter. */
  openSource(source: string): Promise<void>;
  changeChoices(choices: TableChoices): Promise<void>;
  /**
   * Saves the plan, and with `radius` a circle around each marker. Resolves
   * with the saved items, or with `undefined` when nothing was saved.
   */
  savePlan(radius?: Radius): Promise<readonly MapItem[] | undefined>;
  /** Stops saving, which returns to the preview. */
  cancelSave(): void;
  resetImport(): void;
}

export type ImportStore = StoreApi<ImportState>;
