import type { LatLng } from '@/core/geo/lat-lng';

/** A watch reports a position only after the device moved this far. */
export const WATCH_DISTANCE_FILTER_METERS = 10;

/** `none` covers both a denial and a permission that was never requested. */
export type LocationPermission = 'none' | 'approximate' | 'precise';

/** The device's location services. Every method may reject. */
export interface LocationProvider {
  hasServicesEnabled(): Promise<boolean>;
  /** Never prompts. */
  getPermission(): Promise<LocationPermission>;
  /** Shows the system prompt, unless the system has stopped offering it. */
  requestPermission(): Promise<LocationPermission>;
  /** Has no timeout, and may never settle. */
  getCurrentPosition(): Promise<LatLng>;
  /**
   * Reports the current position and later ones, and never prompts. `onError`
   * means that the watch has ended. Resolves with the function that removes it.
   */
  watchPosition(
    onPosition: (position: LatLng) => void,
    onError: () => void
  ): Promise<() => void>;
  /** Opens the app's page in the system settings. */
  openSystemSettings(): Promise<void>;
}
