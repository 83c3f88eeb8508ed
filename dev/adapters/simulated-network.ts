import { createStore } from 'zustand/vanilla';

import type { NetworkMonitor } from '@/core/network/network-monitor';

export interface SimulatedNetwork extends NetworkMonitor {
  setOffline(isOffline: boolean): void;
}

export function createSimulatedNetwork(isOffline = false): SimulatedNetwork {
  const store = createStore(() => isOffline);
  return {
    subscribe(listener) {
      listener(store.getState());
      return store.subscribe((nextIsOffline) => listener(nextIsOffline));
    },
    setOffline: (nextIsOffline) => store.setState(nextIsOffline),
  };
}
