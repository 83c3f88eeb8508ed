/** A file that the user picked, or that another app opened. */
export interface SourceFile {
  readonly name: string;
  /** Known without reading the file. */
  readonly byteCount: number;
  readBytes(): Promise<Uint8Array>;
  /** Deletes the copy that the system made for this app, if there is one. */
  dispose(): void;
}

/** A temporary UTF-8 file, written in pieces so that memory stays bounded. */
export interface ExportFile {
  readonly name: string;
  append(text: string): void;
  /** Opens the share sheet, and resolves when it closes. */
  share(): Promise<void>;
}

/** The file picker and the share sheet. Only deletions never fail. */
export interface FileAccess {
  /** Resolves with `undefined` when the user cancels. */
  pickFile(): Promise<SourceFile | undefined>;
  /** Opens a `content:` or `file:` URI. */
  openFile(uri: string): SourceFile;
  createExportFile(name: string, mimeType: string): ExportFile;
  /** Deletes every file that {@link createExportFile} has created. */
  deleteExportFiles(): void;
  shareText(text: string): Promise<void>;
}
