import { err } from 'neverthrow';
import { createStore } from 'zustand/vanilla';

import type { TaskOptions } from '@/core/scheduling/time-slicing';
import type { ItemStore } from '@/features/map/presentation/stores/item-state';
import type { SettingsStore } from '@/features/settings/presentation/settings-store';

import type { FileAccess, SourceFile } from '../domain/file-access';
import { addCirclesAroundMarkers } from '../domain/import/add-circles';
import type { ImportContext } from '../domain/import/import-plan';
import {
  type PreviewResult,
  readGeoLink,
  readImportFile,
  replanTable,
} from '../domain/import/read-import-file';
import { decodeIncomingUrl } from '../domain/incoming-url';
import type { ImportState, ImportStep, ImportStore } from './import-state';

const UNREADABLE_STEP: ImportStep = {
  status: 'failed',
  error: { key: 'import.error.unreadable' },
};

interface ImportStoreDependencies {
  readonly fileAccess: FileAccess;
  readonly itemStore: ItemStore;
  readonly settingsStore: SettingsStore;
  readonly generateId: () => string;
}

export function createImportStore({
  fileAccess,
  itemStore,
  settingsStore,
  generateId,
}: ImportStoreDependencies): ImportStore {
  let controller = new AbortController();
  let saveController: AbortController | undefined;
  let isPicking = false;

  function getContext(): ImportContext {
    const { defaultMarkerColor } = settingsStore.getState().settings;
    const savedItems = itemStore.getState().items;
    return { savedItems, defaultMarkerColor, generateId };
  }

  return createStore<ImportState>((set, get) => {
    /** Cancels the running task, whose updates are ignored from then on. */
    function startTask(firstStep: ImportStep) {
      controller.abort();
      saveController?.abort();
      controller = new AbortController();
      const { signal } = controller;
      const setStep = (step: ImportStep) => !signal.aborted && set({ step });
      const onProgress = (fraction: number) =>
        'fraction' in firstStep && setStep({ ...firstStep, fraction });
      setStep(firstStep);
      return { setStep, task: { signal, onProgress } };
    }

    async function loadPreview(
      firstStep: ImportStep & { readonly fileName?: string },
      readPreview: (task: TaskOptions) => Promise<PreviewResult>
    ): Promise<void> {
      const { fileName } = firstStep;
      const { setStep, task } = startTask(firstStep);
      // Another app can open a file at launch, before saved ids are known.
      await waitUntilLoaded(itemStore);
      const { loadError } = itemStore.getState();
      const result = loadError ? err(loadError) : await readPreview(task);
      setStep(
        result.match<ImportStep>(
          (preview) => ({ status: 'preview', fileName, preview, fraction: 0 }),
          (error) => ({ status: 'failed', fileName, error })
        )
      );
    }

    async function loadFile(file: SourceFile): Promise<void> {
      await loadPreview(
        { status: 'reading', fileName: file.name, fraction: 0 },
        (task) => readImportFile(file, getContext(), task)
      );
      file.dispose();
    }

    return {
      step: { status: 'idle' },

      async pickFile() {
        if (isPicking) return false;
        isPicking = true;
        try {
          const file = await fileAccess.pickFile();
          if (!file) return false;
          void loadFile(file);
        } catch {
          startTask(UNREADABLE_STEP);
        } finally {
          isPicking = false;
        }
        return true;
      },

      async openSource(source) {
        const url = decodeIncomingUrl(source);
        if (url === undefined) {
          startTask(UNREADABLE_STEP);
        } else if (/^geo:/i.test(url)) {
          await loadPreview({ status: 'reading', fraction: 0 }, async () =>
            readGeoLink(url, getContext())
          );
        } else {
          try {
            await loadFile(fileAccess.openFile(url));
          } catch {
            startTask(UNREADABLE_STEP);
          }
        }
      },

      async changeChoices(choices) {
        const { step } = get();
        if (step.status !== 'preview' && step.status !== 'planning') return;
        const setup = step.preview.tableSetup;
        if (!setup) return;
        const preview = { ...step.preview, tableSetup: { ...setup, choices } };
        await loadPreview(
          { ...step, status: 'planning', preview, fraction: 0 },
          (task) => replanTable(setup.table, choices, getContext(), task)
        );
      },

      async savePlan(radius) {
        const { step } = get();
        if (step.status !== 'preview') return undefined;
        const { setStep, task } = startTask({ ...step, status: 'saving' });
        saveController = new AbortController();
        const { signal } = saveController;
        const { items: planItems } = step.preview.plan;
        const items = radius
          ? await addCirclesAroundMarkers(planItems, radius, getContext())
          : planItems;
        const result = await itemStore
          .getState()
          .importItems(items, { signal, onProgress: task.onProgress });
        if (result.isOk() && result.value === 'completed') return items;
        setStep({
          ...step,
          saveError: result.isErr() ? result.error : undefined,
        });
        return undefined;
      },

      cancelSave: () => saveController?.abort(),

      resetImport: () => void startTask({ status: 'idle' }),
    };
  });
}

function waitUntilLoaded(itemStore: ItemStore): Promise<void> {
  if (itemStore.getState().status !== 'loading') return Promise.resolve();
  return new Promise((resolve) => {
    const unsubscribe = itemStore.subscribe(({ status }) => {
      if (status === 'loading') return;
      unsubscribe();
      resolve();
    });
  });
}
