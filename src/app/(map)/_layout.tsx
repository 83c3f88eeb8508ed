import { Slot } from 'expo-router';
import type { ReactNode } from 'react';

import { MapScreen } from '@/features/map/presentation/screens/map-screen';

export default function MapLayout(): ReactNode {
  return (
    <MapScreen>
      <Slot />
    </MapScreen>
  );
}
