import { createStore } from 'zustand/vanilla';

import type { LatLng } from '@/core/geo/lat-lng';
import { getDistanceMeters } from '@/core/geo/sphere';
import {
  type LocationPermission,
  type LocationProvider,
  WATCH_DISTANCE_FILTER_METERS,
} from '@/features/location/domain/location-provider';

/**
 * `granted` and `approximate` allow the permission prompt and `denied` refuses
 * it. `unavailable` allows it and then fails to find a position, `pending`
 * answers only after the mode changes, and `disabled` has services turned off.
 */
export const SIMULATED_LOCATION_MODES = [
  'granted',
  'approximate',
  'denied',
  'unavailable',
  'pending',
  'disabled',
] as const;

export type SimulatedLocationMode = (typeof SIMULATED_LOCATION_MODES)[number];

export const DEFAULT_SIMULATED_POSITION: LatLng = { lat: 37.8, lng: -122.25 };

export interface SimulatedLocationOptions {
  readonly mode?: SimulatedLocationMode;
  readonly position?: LatLng;
  /** True when the prompt was answered at an earlier launch. */
  readonly hasAnsweredPrompt?: boolean;
}

export interface SimulatedLocation extends LocationProvider {
  moveTo(position: LatLng): void;
  setMode(mode: SimulatedLocationMode): void;
  /** Returns the same object until the position changes. */
  getSimulatedPosition(): LatLng;
  /** Calls `listener` after each change. Returns the function that stops it. */
  subscribe(listener: () => void): () => void;
  getUsage(): Readonly<Usage>;
}

interface Usage {
  promptCount: number;
  settingsOpenCount: number;
  activeWatchCount: number;
}

export function createSimulatedLocation({
  mode = 'granted',
  position = DEFAULT_SIMULATED_POSITION,
  hasAnsweredPrompt = false,
}: SimulatedLocationOptions = {}): SimulatedLocation {
  const store = createStore(() => ({ mode, position, hasAnsweredPrompt }));
  const usage = { promptCount: 0, settingsOpenCount: 0, activeWatchCount: 0 };

  function getPermission(): LocationPermission {
    const state = store.getState();
    if (!state.hasAnsweredPrompt || state.mode === 'denied') return 'none';
    return state.mode === 'approximate' ? 'approximate' : 'precise';
  }

  function watchPosition(
    onPosition: (position: LatLng) => void,
    onError: () => void
  ): () => void {
    let reportedPosition: LatLng | undefined;

    function reportPosition(): void {
      const state = store.getState();
      const hasFailed = ['unavailable', 'disabled'].includes(state.mode);
      if (hasFailed || getPermission() === 'none') return onError();
      const distanceMeters = reportedPosition
        ? getDistanceMeters(reportedPosition, state.position)
        : Infinity;
      if (state.mode === 'pending') return;
      if (distanceMeters < WATCH_DISTANCE_FILTER_METERS) return;
      reportedPosition = state.position;
      onPosition(state.position);
    }

    const unsubscribe = store.subscribe(reportPosition);
    reportPosition();
    return unsubscribe;
  }

  return {
    moveTo: (nextPosition) => store.setState({ position: nextPosition }),
    setMode: (nextMode) => store.setState({ mode: nextMode }),
    getSimulatedPosition: () => store.getState().position,
    subscribe: store.subscribe,
    getUsage: () => ({ ...usage }),

    hasServicesEnabled: async () => store.getState().mode !== 'disabled',
    getPermission: async () => getPermission(),

    async requestPermission() {
      usage.promptCount += 1;
      store.setState({ hasAnsweredPrompt: true });
      return getPermission();
    },

    getCurrentPosition() {
      let unsubscribe: () => void;
      return new Promise<LatLng>((resolve, reject) => {
        unsubscribe = watchPosition(resolve, () =>
          reject(new Error(`No position in mode ${store.getState().mode}`))
        );
      }).finally(() => unsubscribe());
    },

    async watchPosition(onPosition, onError) {
      usage.activeWatchCount += 1;
      const unsubscribe = watchPosition(onPosition, onError);
      return () => {
        usage.activeWatchCount -= 1;
        unsubscribe();
      };
    },

    async openSystemSettings() {
      usage.settingsOpenCount += 1;
    },
  };
}
