import {
  addNetworkStateListener,
  getNetworkStateAsync,
  type NetworkState,
} from 'expo-network';
import { AppState } from 'react-native';

import type { NetworkMonitor } from './network-monitor';

export function createExpoNetworkMonitor(): NetworkMonitor {
  return {
    subscribe(listener) {
      // Incremented to discard the result of a query that is still running.
      let revision = 0;

      function reportState({ isInternetReachable }: NetworkState): void {
        revision += 1;
        listener(isInternetReachable === false);
      }

      async function queryState(): Promise<void> {
        const queryRevision = (revision += 1);
        const state = await getNetworkStateAsync().catch(() => undefined);
        if (state && revision === queryRevision) reportState(state);
      }

      const networkSubscription = addNetworkStateListener(reportState);
      // Android reports no network to an app that it blocks in the background,
      // and expo-network emits no event when the block ends.
      const appSubscription = AppState.addEventListener('change', (status) => {
        if (status === 'active') void queryState();
      });
      void queryState();

      return () => {
        revision += 1;
        networkSubscription.remove();
        appSubscription.remove();
      };
    },
  };
}
