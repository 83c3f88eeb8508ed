import { router } from 'expo-router';

/** Presents the Paywall above the current screen, which keeps its state. */
export function openPaywall(): void {
  router.navigate('/paywall');
}
