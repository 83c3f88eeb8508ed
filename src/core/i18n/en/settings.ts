export const settingsText = {
  'settings.title': 'Settings',
  'settings.drawing': 'Drawing',
  'settings.defaultUnit': 'Default unit',
  'settings.defaultMarkerColor': 'Default marker colour',
  'settings.circleFill': 'Circle fill',
  'settings.privacy': 'Ads and privacy',

  'settings.deleteAll': 'Delete all circles and markers',
  'settings.deleteAll.title': 'Delete everything?',
  'settings.deleteAll.body':
    '{items} will be removed from your map. You can undo this for {seconds} seconds.',
  'settings.deleteAll.confirm': 'Delete all',
  'settings.deleteAll.done': '{items} deleted',

  'settings.about': 'About',
  'settings.version': 'Version',
  'settings.licences': 'Open-source licences',

  'licences.title': 'Licences',
  'licences.summary':
    'Ringmark is built with {count} open-source packages. Tap one to read its licence.',
  'licences.noText': 'This package is published under the {licence} licence.',

  'settings.read.recovered':
    'Some settings were damaged and are back to their defaults.',
  'settings.read.newerVersion':
    'Your settings are from a newer Ringmark. Update the app to use and save them.',
} as const;
