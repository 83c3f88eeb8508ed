export const importExportText = {
  'export.title': 'Export',
  'export.empty': 'Add a circle or a marker first, then export it here.',
  'export.progress': 'Exporting…',
  'export.failed':
    "Couldn't export the file. Check that your phone has free space, then try again.",
  'export.shareFailed': "Couldn't open sharing. Try again.",
  'export.split':
    'This is too much for one file, so there are {count}. Share each one to keep everything.',
  'export.sharePart': 'Share file {number}',
  'export.radius': 'Radius {radius}',
  'export.format.backup': 'Back up everything',
  'export.format.backup.hint': 'To keep, or to move to a new phone',
  'export.format.kml': 'KML',
  'export.format.kml.hint': 'For Google My Maps and Earth',
  'export.format.csv': 'CSV',
  'export.format.csv.hint': 'For spreadsheets',
  'export.format.geojson': 'GeoJSON',
  'export.format.geojson.hint': 'For QGIS and web maps',
  'export.format.gpx': 'GPX',
  'export.format.gpx.hint': 'For GPS devices and outdoor apps',
} as const;
