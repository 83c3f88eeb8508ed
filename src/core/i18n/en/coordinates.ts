const COPY_ADVICE =
  'Long-press the place in your maps app, copy its coordinates and paste them here.';

export const coordinatesText = {
  'coordinates.lat.empty': 'Enter a latitude.',
  'coordinates.lat.notNumber': 'Enter the latitude as a number, such as 51.5.',
  'coordinates.lat.outOfRange': 'Latitude must be between −90 and 90.',
  'coordinates.lat.wrongAxis':
    'A latitude is north or south, not east or west.',
  'coordinates.lng.empty': 'Enter a longitude.',
  'coordinates.lng.notNumber':
    'Enter the longitude as a number, such as −0.12.',
  'coordinates.lng.outOfRange': 'Longitude must be between −180 and 180.',
  'coordinates.lng.wrongAxis':
    'A longitude is east or west, not north or south.',
  'coordinates.minutesOutOfRange': 'Minutes and seconds must be below 60.',
  'coordinates.signWithHemisphere':
    'Use a minus sign or a compass letter, not both.',
  'coordinates.sameAxis':
    'Give one latitude (north or south) and one longitude (east or west).',
  'coordinates.empty': 'Enter a latitude and a longitude.',
  'coordinates.incomplete':
    'That is one coordinate. Give a latitude and a longitude, such as 51.5, −0.12.',
  'coordinates.ambiguousComma':
    '“{text}” could be one number or two. Put a space between latitude and longitude.',
  'coordinates.ambiguousSplit':
    '“{text}” can be read in more than one way. Put a semicolon between latitude and longitude.',
  'coordinates.swapped':
    'Latitude comes first, and must be between −90 and 90.',
  'coordinates.unrecognized': `Ringmark doesn't look up addresses online. ${COPY_ADVICE}`,
  'coordinates.shortLink': `A short link holds no coordinates, and Ringmark looks nothing up online. ${COPY_ADVICE}`,
  'coordinates.linkWithoutPosition': `This link holds no coordinates, and Ringmark looks nothing up online. ${COPY_ADVICE}`,
  'coordinates.unsupportedLink': `Ringmark reads links from Google Maps, Apple Maps and OpenStreetMap. ${COPY_ADVICE}`,
} as const;
