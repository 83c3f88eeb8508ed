const FORMATS = 'CSV, TSV, GeoJSON, KML, KMZ and GPX';

export const importExportText = {
  'import.title': 'Import',
  'import.idle.title': 'Bring in your places',
  'import.idle.body': `Ringmark reads ${FORMATS} files, and its own backups.`,
  'import.chooseFile': 'Choose a file',
  'import.reading': 'Reading the file…',
  'import.saving': 'Importing…',
  'import.confirm': 'Add to map',
  'import.done': 'Imported {counts}',
  'import.failed': 'Nothing was imported',
  'import.nothing': 'Nothing to add',
  'import.fromLink': 'From a link',
  'import.circleDetail': '{radius} · {position}',
  'import.moreItems': 'And {count} more',
  'import.circles': 'Circles',
  'import.addCircles': 'Draw a circle around every marker',

  'import.choose.columns': 'Choose the columns',
  'import.choose.unit': 'Choose the radius unit',
  'import.unit': 'Radius unit',
  'import.unit.question':
    "The file doesn't say which unit its radius is in. Which is it?",
  'import.columns': 'Columns',
  'import.column.lat': 'Latitude',
  'import.column.lng': 'Longitude',
  'import.column.label': 'Name',
  'import.column.radius': 'Radius',
  'import.column.color': 'Colour',
  'import.column.choose': 'Choose',
  'import.column.none': 'None',
  'import.column.number': 'Column {number}',
  'import.column.name': '{title} column: {name}',
  'import.question.unnamed':
    'No columns are named latitude and longitude. Choose the ones that hold them.',
  'import.question.several':
    'The file has more than one set of coordinates. Choose the one to use.',
  'import.question.axes':
    'Ringmark reads Y as latitude and X as longitude. Check that the places above look right.',

  'import.skipped': 'Will be skipped',
  'import.skippedCount': '{count} will be skipped, as listed below',
  'import.changed': 'Will be changed',
  'import.rows': { one: 'Row {numbers}', other: 'Rows {numbers}' },
  'import.entries': { one: 'Entry {numbers}', other: 'Entries {numbers}' },
  'import.andMore': '{list} and {count} more',
  'import.note.alreadySaved': '{count} already on your map',
  'import.note.repeatedId': '{count} with the same id as an earlier one',
  'import.note.noPosition': '{count} with no coordinates',
  'import.note.addressOnly':
    "{count} with only an address, which Ringmark can't look up",
  'import.note.invalidPosition': "{count} with coordinates that can't be read",
  'import.note.outOfRange':
    '{count} with coordinates out of range (latitude ±90, longitude ±180)',
  'import.note.swapped':
    '{count} with latitude out of range, perhaps swapped with longitude',
  'import.note.invalidRadius':
    "{count} with a radius that can't be read, or is too small or too large",
  'import.note.ambiguousRadius':
    '{count} with a radius such as 1,500, which could be 1.5 or 1500',
  'import.note.extraCells':
    '{count} with more cells than there are columns, perhaps from a stray comma',
  'import.note.cutShort': '{count} cut short at the end of the file',
  'import.note.track': {
    one: '1 track or line',
    other: '{count} tracks or lines',
  },
  'import.note.shape': {
    one: "1 shape that isn't a circle",
    other: "{count} shapes that aren't circles",
  },
  'import.note.overlay': { one: '1 picture', other: '{count} pictures' },
  'import.note.networkLink': {
    one: '1 link to another map. Export that map with its places in the file.',
    other:
      '{count} links to other maps. Export those maps with their places in the file.',
  },
  'import.note.labelCut': {
    one: '1 name cut to {max} characters',
    other: '{count} names cut to {max} characters',
  },
  'import.note.unknownColor': {
    one: '1 unknown colour replaced by the default',
    other: '{count} unknown colours replaced by the default',
  },

  'import.error.cancelled': 'The import was cancelled.',
  'import.error.unreadable':
    "This file couldn't be opened. Save it to your phone, then choose it again.",
  'import.error.empty': 'This file is empty.',
  'import.error.noPlaces': 'This file has no places in it.',
  'import.error.noCoordinates': `No coordinates were found in this file. Ringmark reads ${FORMATS}, and doesn't look up addresses. A spreadsheet needs Latitude and Longitude columns.`,
  'import.error.unsupported': `Ringmark can't read this kind of file. It reads ${FORMATS}.`,
  'import.error.workbook':
    'This is a spreadsheet workbook. Save the sheet as “CSV UTF-8”, then import that.',
  'import.error.noKml':
    'This ZIP file has no KML in it. Unzip it, then import the file inside.',
  'import.error.encoding':
    "This file isn't UTF-8 text, so its names would come out garbled. Save it again with UTF-8 encoding (in Excel, “CSV UTF-8”).",
  'import.error.damaged':
    'This {format} file is incomplete or damaged. Download or export it again.',
  'import.error.quotes':
    "Row {row} has a quotation mark that isn't closed properly. Fix it, or check that the file is complete.",
  'import.error.crs':
    'This file uses the coordinate system {name}. Export it again as WGS 84 (EPSG:4326).',
  'import.error.tooLarge':
    'Ringmark imports files of up to {max} MB, measured after unzipping. Split this one into smaller files.',
  'import.error.tooManyItems':
    'Ringmark imports up to {max} circles and markers at a time. Split the file into smaller ones.',
  'import.error.link':
    "This link has no coordinates that Ringmark can read, and it doesn't look up addresses online.",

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
