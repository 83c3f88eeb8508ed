export const storageText = {
  'storage.damaged.title': 'Some saved items are damaged',
  'storage.damaged.body':
    'Ringmark opened every circle and marker it could read, but some may be missing. The damaged data stays on this phone. If you have a backup, import it to get them back.',
  'storage.damaged.confirm': 'OK',
  'storage.importFailed':
    "Couldn't save the imported items, so none were added. Check that your phone has free space.",
  'storage.newerFormat':
    'Your circles and markers were saved by a newer version of Ringmark. Update the app to open them. Nothing has been changed.',
  'storage.readFailed':
    "Your circles and markers couldn't be read. Nothing has been changed. Try again, or restart your phone.",
  'storage.settingsReadFailed':
    "Your settings couldn't be read. Ringmark uses its defaults for now.",
  'storage.writeFailed': "Couldn't save. Is your phone full?",
} as const;
