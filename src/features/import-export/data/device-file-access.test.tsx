import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { createDeviceFileAccess } from './device-file-access';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function createFile(directory: Directory, ...segments: string[]): File {
  const file = new File(directory, ...segments);
  file.create({ intermediates: true, overwrite: true });
  file.write('lat,lng');
  return file;
}

function pickFile(file: File) {
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: file.uri, name: 'Shops.csv', lastModified: 0 }],
  });
  return createDeviceFileAccess().pickFile();
}

it('picks any type of file, and has it copied only on iOS', async () => {
  const source = await pickFile(createFile(Paths.cache, 'DocumentPicker', 'a'));

  expect(getDocumentAsync).toHaveBeenLastCalledWith({
    type: '*/*',
    copyToCacheDirectory: Platform.OS === 'ios',
  });
  expect(source).toMatchObject({ name: 'Shops.csv', byteCount: 7 });
  expect(Buffer.from(await source!.readBytes()).toString()).toBe('lat,lng');
});

it('resolves with no file when the picker is cancelled', async () => {
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: true, assets: null });

  expect(await createDeviceFileAccess().pickFile()).toBeUndefined();
});

it.each([
  [Paths.cache, 'DocumentPicker', false],
  [Paths.document, 'Inbox', false],
  [Paths.document, 'Shared/Inbox', true],
])("deletes only the system's copies (%#)", (root, path, expectedToExist) => {
  const file = createFile(root, path, 'shops.csv');

  createDeviceFileAccess().openFile(file.uri).dispose();

  expect(file.exists).toBe(expectedToExist);
});

it("passes a content URI's escapes to the native module unchanged", () => {
  const uri = 'content://documents/document/primary%3ADownload%2Fa%20b.kml';

  expect(new File(uri).uri).toBe(uri);
  expect(createDeviceFileAccess().openFile(uri).name).toBe('a b.kml');
});

it('appends to an export file and shares it with its MIME type', async () => {
  const exportFile = createDeviceFileAccess().createExportFile(
    'a.csv',
    'text/csv'
  );

  exportFile.append('one,');
  exportFile.append('two');
  await exportFile.share();

  const file = new File(Paths.cache, 'exports', 'a.csv');
  expect(await file.text()).toBe('one,two');
  expect(shareAsync).toHaveBeenCalledWith(file.uri, { mimeType: 'text/csv' });
});

it('deletes the export files of an earlier launch', () => {
  const file = createFile(Paths.cache, 'exports', 'old.kml');

  createDeviceFileAccess().deleteExportFiles();

  expect(file.exists).toBe(false);
});

it('shares text as a message', async () => {
  const share = jest
    .spyOn(Share, 'share')
    .mockResolvedValue({ action: 'sharedAction' });

  await createDeviceFileAccess().shareText('geo:1,2');

  expect(share).toHaveBeenCalledWith({ message: 'geo:1,2' });
});
