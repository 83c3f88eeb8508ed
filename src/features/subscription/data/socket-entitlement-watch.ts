import { io } from 'socket.io-client';

import type { WatchEntitlement } from '../domain/subscription-api';

export function createSocketEntitlementWatch(apiUrl: string): WatchEntitlement {
  // `io` would read a path in its address as a namespace.
  const { origin, pathname } = new URL(apiUrl);
  const path = `${pathname.replace(/\/$/, '')}/socket.io`;

  return (installId, onChange) => {
    const socket = io(origin, {
      path,
      // Polling needs sticky sessions, which the server's workers do not have.
      transports: ['websocket'],
      auth: { installId },
      forceNew: true,
    });
    socket.on('entitlement_changed', onChange);
    // The server does not replay the events of a disconnected period.
    socket.on('connect', onChange);
    return () => void socket.disconnect();
  };
}
