import { useEffect, useState } from 'react';

import { createRequiredContext } from '@/core/context/create-required-context';

import type { NetworkMonitor } from './network-monitor';

const [NetworkContext, useNetworkMonitor] =
  createRequiredContext<NetworkMonitor>('NetworkContext');

export { NetworkContext };

/** False until the device reports that it has no connection. */
export function useIsOffline(): boolean {
  const monitor = useNetworkMonitor();
  const [isOffline, setIsOffline] = useState(false);
  useEffect(() => monitor.subscribe(setIsOffline), [monitor]);
  return isOffline;
}
