export type { Axis } from './angle';
export type { CoordinateError } from './coordinate-error';
export { parseCoordinates } from './parse-coordinates';
export { parseDegrees } from './parse-degrees';
