import type { Radius, RadiusUnit } from './radius';

/** The radius that a form offers for circles around markers. */
export function getDefaultRadius(unit: RadiusUnit): Radius {
  return { radiusValue: unit === 'ft' ? '1000' : '1', unit };
}
