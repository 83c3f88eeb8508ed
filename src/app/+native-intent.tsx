import { clearInitialURL, getLinkingURL } from 'expo-linking';
import { Platform } from 'react-native';

import { rewriteIncomingUrl } from '@/features/import-export/domain/incoming-url';

interface SystemPath {
  readonly path: string;
  /** True for the URL that the router starts on. */
  readonly initial?: boolean;
}

export function redirectSystemPath({ path, initial }: SystemPath): string {
  if (Platform.OS !== 'android') return rewriteIncomingUrl(path);

  // The initial `path` is the activity's first intent. expo-linking also records
  // a later one, which can arrive before the router subscribes.
  const url = initial ? (getLinkingURL() ?? path) : path;
  // The record outlives the activity, and the next launch would open it again.
  clearInitialURL();
  return rewriteIncomingUrl(url);
}
