export const storageText = {
  'storage.settingsReadFailed':
    "Your settings couldn't be read. Ringmark uses its defaults for now.",
  'storage.writeFailed':
    "Couldn't save your changes. Ringmark keeps trying. Check that your phone has free space.",
} as const;
