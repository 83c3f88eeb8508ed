import { router } from 'expo-router';

/** Closes the top screen; one opened from a link is replaced by the map. */
export function goBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}
