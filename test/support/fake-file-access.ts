import type {
  FileAccess,
  SourceFile,
} from '@/features/import-export/domain/file-access';

interface WrittenFile {
  readonly name: string;
  readonly mimeType: string;
  text: string;
}

export interface FakeFileAccess extends FileAccess {
  /** What the picker returns; `undefined` means that the user cancels. */
  pickedFile?: SourceFile;
  /** What `openFile` returns, by URI. */
  readonly filesByUri: Map<string, SourceFile>;
  /** The export files that have not been deleted. */
  readonly exportFiles: WrittenFile[];
  readonly sharedFiles: WrittenFile[];
  readonly sharedTexts: string[];
}

export function buildSourceFile(
  content: string | Uint8Array,
  name = 'places.txt'
): SourceFile {
  const bytes = typeof content === 'string' ? Buffer.from(content) : content;
  return {
    name,
    byteCount: bytes.length,
    readBytes: async () => new Uint8Array(bytes),
    dispose() {},
  };
}

export function createFakeFileAccess(): FakeFileAccess {
  const fileAccess: FakeFileAccess = {
    filesByUri: new Map(),
    exportFiles: [],
    sharedFiles: [],
    sharedTexts: [],

    pickFile: async () => fileAccess.pickedFile,

    openFile(uri) {
      const file = fileAccess.filesByUri.get(uri);
      if (!file) throw new Error(`No file at uri ${uri}`);
      return file;
    },

    createExportFile(name, mimeType) {
      const file = { name, mimeType, text: '' };
      fileAccess.exportFiles.push(file);
      return {
        name,
        append: (text) => void (file.text += text),
        share: async () => void fileAccess.sharedFiles.push(file),
      };
    },

    deleteExportFiles: () => void fileAccess.exportFiles.splice(0),

    shareText: async (text) => void fileAccess.sharedTexts.push(text),
  };
  return fileAccess;
}
