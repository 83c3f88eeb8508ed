import type { LatLng } from '@/core/geo/lat-lng';

import type { LocationProvider } from './location-provider';

export const WATCH_RETRY_DELAY_MS = 10_000;

interface PositionWatchListeners {
  readonly onPosition: (position: LatLng) => void;
  /** Called for each failed attempt. */
  readonly onUnavailable: () => void;
}

/**
 * Keeps one watch open, and reopens it {@link WATCH_RETRY_DELAY_MS} after a
 * failure. Returns the function that stops it; no listener is called after it.
 */
export function startPositionWatch(
  provider: LocationProvider,
  { onPosition, onUnavailable }: PositionWatchListeners
): () => void {
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let closeAttempt = openAttempt();

  function openAttempt(): () => void {
    let isOpen = true;
    let removeWatch: (() => void) | undefined;

    function closeWatch(): void {
      isOpen = false;
      removeWatch?.();
      removeWatch = undefined;
    }

    function handleFailure(): void {
      if (!isOpen) return;
      closeWatch();
      retryTimer = setTimeout(() => {
        closeAttempt = openAttempt();
      }, WATCH_RETRY_DELAY_MS);
      onUnavailable();
    }

    async function openWatch(): Promise<void> {
      // With services off, Android accepts a watch and never calls back.
      if (!(await provider.hasServicesEnabled())) return handleFailure();
      if (!isOpen) return;
      removeWatch = await provider.watchPosition((position) => {
        if (isOpen) onPosition(position);
      }, handleFailure);
      if (!isOpen) closeWatch();
    }

    openWatch().catch(handleFailure);
    return closeWatch;
  }

  return () => {
    clearTimeout(retryTimer);
    closeAttempt();
  };
}
