import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import type { FileAccess, SourceFile } from '../domain/file-access';

export function createDeviceFileAccess(): FileAccess {
  const exportDirectory = new Directory(Paths.cache, 'exports');

  return {
    async pickFile() {
      const { assets } = await getDocumentAsync({
        // MIME filters grey out GPX, KML and GeoJSON files.
        type: '*/*',
        // Android would copy a file of any size on its main thread, and its
        // `content:` URI can be read in place.
        copyToCacheDirectory: Platform.OS === 'ios',
      });
      const asset = assets?.[0];
      return asset && createSourceFile(new File(asset.uri), asset.name);
    },

    openFile(uri) {
      const file = new File(uri);
      // The last segment of a `content:` URI can be an encoded path.
      return createSourceFile(file, file.name.replace(/^.*[/:]/, ''));
    },

    createExportFile(name, mimeType) {
      const file = new File(exportDirectory, name);
      file.create({ intermediates: true, overwrite: true });
      return {
        name,
        append: (text) => file.write(text, { append: true }),
        share: () => shareAsync(file.uri, { mimeType }),
      };
    },

    deleteExportFiles() {
      deleteTemporaryEntry(exportDirectory);
    },

    async shareText(message) {
      await Share.share({ message });
    },
  };
}

function createSourceFile(file: File, name: string): SourceFile {
  return {
    name,
    // Unlike `size`, `info` enters the security scope of an iOS file.
    byteCount: file.info().size ?? 0,
    readBytes: () => file.bytes(),
    dispose() {
      if (isSystemCopy(file)) deleteTemporaryEntry(file);
    },
  };
}

function deleteTemporaryEntry(entry: File | Directory): void {
  try {
    if (entry.exists) entry.delete();
  } catch {
    // A leftover must not stop the launch, an import or an export.
  }
}

/** The picker and iOS's "Open in" copy a file into the app's sandbox. */
function isSystemCopy(file: File): boolean {
  const uri = removePrivatePrefix(file.parentDirectory.uri);
  return [
    new Directory(Paths.cache, 'DocumentPicker'),
    new Directory(Paths.document, 'Inbox'),
  ].some((directory) => removePrivatePrefix(directory.uri) === uri);
}

/** On iOS `/var` is a symbolic link to `/private/var`, and both occur. */
function removePrivatePrefix(uri: string): string {
  return uri.replace(/^file:\/\/\/private\//, 'file:///');
}
