import type {
  FileAccess,
  SourceFile,
} from '@/features/import-export/domain/file-access';

/** Picks with a file input, and shares by a download or the clipboard. */
export function createBrowserFileAccess(): FileAccess {
  const objectUrls: string[] = [];

  return {
    pickFile: () =>
      new Promise((resolve) => {
        const input = document.createElement('input');
        input.type = 'file';
        input.onchange = () => {
          const file = input.files?.[0];
          resolve(file && createSourceFile(file));
        };
        input.oncancel = () => resolve(undefined);
        input.click();
      }),

    openFile(uri) {
      throw new Error(`A browser cannot open uri ${uri}`);
    },

    createExportFile(name, mimeType) {
      const parts: Blob[] = [];
      return {
        name,
        append: (text) => void parts.push(new Blob([text])),
        async share() {
          const link = document.createElement('a');
          link.download = name;
          link.href = URL.createObjectURL(new Blob(parts, { type: mimeType }));
          objectUrls.push(link.href);
          link.click();
        },
      };
    },

    deleteExportFiles() {
      for (const url of objectUrls.splice(0)) URL.revokeObjectURL(url);
    },

    shareText: (text) => navigator.clipboard.writeText(text),
  };
}

function createSourceFile(file: File): SourceFile {
  return {
    name: file.name,
    byteCount: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    dispose() {},
  };
}
