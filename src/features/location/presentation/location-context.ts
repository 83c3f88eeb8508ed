import { useStore } from 'zustand';

import { createRequiredContext } from '@/core/context/create-required-context';

import type { LocationState, LocationStore } from './location-store';

export interface LocationServices {
  readonly locationStore: LocationStore;
  /**
   * Starts the permission checks, the follow watch and the lapse rules.
   * Returns the function that stops them.
   */
  start(): () => void;
}

const [LocationContext, useLocationServices] =
  createRequiredContext<LocationServices>('LocationContext');

export { LocationContext };

export function useLocationState<Value>(
  select: (state: LocationState) => Value
): Value {
  return useStore(useLocationServices().locationStore, select);
}
