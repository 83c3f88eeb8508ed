import type { LatLng } from '@/core/geo/lat-lng';

import {
  createSimulatedLocation,
  SIMULATED_LOCATION_MODES,
  type SimulatedLocation,
} from './simulated-location';

const PROMPT_STORAGE_KEY = 'simulated-location:has-answered-prompt';

declare global {
  interface WindowEventMap {
    'simulated-location:move': CustomEvent<LatLng>;
  }
}

/**
 * The preview's simulated location, in the mode of `?location=`. Its
 * permission survives a reload, and a `simulated-location:move` event on
 * `window` moves it to the event's `detail`.
 */
export function createBrowserSimulatedLocation(
  searchParams: URLSearchParams
): SimulatedLocation {
  const location = createSimulatedLocation({
    mode: SIMULATED_LOCATION_MODES.find(
      (mode) => mode === searchParams.get('location')
    ),
    hasAnsweredPrompt: localStorage.getItem(PROMPT_STORAGE_KEY) !== null,
  });
  window.addEventListener('simulated-location:move', ({ detail }) =>
    location.moveTo(detail)
  );

  return {
    ...location,

    requestPermission() {
      localStorage.setItem(PROMPT_STORAGE_KEY, 'true');
      return location.requestPermission();
    },

    async openSystemSettings() {
      if (window.confirm('System settings: allow precise location?')) {
        location.setMode('granted');
      }
      // react-native-web reports this event as a return to the foreground.
      document.dispatchEvent(new Event('visibilitychange'));
    },
  };
}
