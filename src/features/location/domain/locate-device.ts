import { err, ok, type Result } from 'neverthrow';

import type { LatLng } from '@/core/geo/lat-lng';

import type { LocationPermission, LocationProvider } from './location-provider';

export const POSITION_TIMEOUT_MS = 15_000;

export type LocationFailure = 'denied' | 'unavailable';

/**
 * Returns the current position, and prompts for permission if there is none.
 * The timeout starts after the prompt; a position that arrives later is
 * discarded. `onPermission` is called as soon as the permission is known.
 */
export async function locateDevice(
  provider: LocationProvider,
  onPermission: (permission: LocationPermission) => void
): Promise<Result<LatLng, LocationFailure>> {
  try {
    // Checked first, because iOS reports disabled services as a denial.
    if (!(await provider.hasServicesEnabled())) return err('unavailable');

    let permission = await provider.getPermission();
    if (permission === 'none') permission = await provider.requestPermission();
    onPermission(permission);
    if (permission === 'none') return err('denied');

    return ok(await getPositionWithTimeout(provider));
  } catch {
    return err('unavailable');
  }
}

function getPositionWithTimeout(provider: LocationProvider): Promise<LatLng> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No position within ${POSITION_TIMEOUT_MS} ms`)),
      POSITION_TIMEOUT_MS
    );
    provider
      .getCurrentPosition()
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}
