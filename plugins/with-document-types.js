/** `parentType` is set for the type identifiers that iOS does not declare. */
const DOCUMENT_TYPES = [
  {
    name: 'CSV',
    identifier: 'public.comma-separated-values-text',
    mimeTypes: ['text/csv', 'text/comma-separated-values'],
  },
  {
    name: 'TSV',
    identifier: 'public.tab-separated-values-text',
    mimeTypes: ['text/tab-separated-values'],
  },
  {
    name: 'GeoJSON',
    identifier: 'public.geojson',
    parentType: 'public.json',
    mimeTypes: ['application/geo+json'],
  },
  { name: 'JSON', identifier: 'public.json', mimeTypes: ['application/json'] },
  {
    name: 'KML',
    identifier: 'com.google.earth.kml',
    parentType: 'public.xml',
    mimeTypes: ['application/vnd.google-earth.kml+xml'],
  },
  {
    name: 'KMZ',
    identifier: 'com.google.earth.kmz',
    parentType: 'public.data',
    mimeTypes: ['application/vnd.google-earth.kmz'],
  },
  {
    name: 'GPX',
    identifier: 'com.topografix.gpx',
    parentType: 'public.xml',
    mimeTypes: ['application/gpx+xml'],
  },
];

// Android reports this for an extension that it does not know, such as .gpx.
const UNKNOWN_MIME_TYPE = 'application/octet-stream';

const INTENT_FILTER = {
  action: 'VIEW',
  category: ['DEFAULT'],
  data: [
    ...DOCUMENT_TYPES.flatMap(({ mimeTypes }) => mimeTypes),
    UNKNOWN_MIME_TYPE,
  ].map((mimeType) => ({ scheme: 'content', mimeType })),
};

const INFO_PLIST_ENTRIES = {
  // iOS then hands over a copy, which needs no security-scoped access.
  LSSupportsOpeningDocumentsInPlace: false,
  CFBundleDocumentTypes: DOCUMENT_TYPES.map(({ name, identifier }) => ({
    CFBundleTypeName: name,
    CFBundleTypeRole: 'Viewer',
    LSHandlerRank: 'Alternate',
    LSItemContentTypes: [identifier],
  })),
  UTImportedTypeDeclarations: DOCUMENT_TYPES.filter(
    ({ parentType }) => parentType
  ).map(({ name, identifier, parentType, mimeTypes }) => ({
    UTTypeIdentifier: identifier,
    UTTypeDescription: name,
    UTTypeConformsTo: [parentType],
    UTTypeTagSpecification: {
      'public.filename-extension': [name.toLowerCase()],
      'public.mime-type': mimeTypes,
    },
  })),
};

/** Offers the app in "Open with" for every file format that it imports. */
module.exports = function withDocumentTypes(config) {
  const { android, ios } = config;
  return {
    ...config,
    android: {
      ...android,
      intentFilters: [...(android.intentFilters ?? []), INTENT_FILTER],
    },
    ios: { ...ios, infoPlist: { ...ios.infoPlist, ...INFO_PLIST_ENTRIES } },
  };
};
