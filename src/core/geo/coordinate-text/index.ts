export type { CoordinateError } from './coordinate-error';
export { parseCoordinates } from './parse-coordinates';
export { parseDegrees } from './parse-degrees';
