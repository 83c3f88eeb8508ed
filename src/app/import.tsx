import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ImportScreen } from '@/features/import-export/presentation/import-screen';

export default function ImportRoute(): ReactNode {
  const { source } = useLocalSearchParams<{ source?: string }>();
  return <ImportScreen source={source} />;
}
