import { Slot } from 'expo-router';
import type { ReactNode } from 'react';

import { HomeScreen } from '@/features/map/presentation/screens/home-screen';

export default function MapLayout(): ReactNode {
  return (
    <HomeScreen>
      <Slot />
    </HomeScreen>
  );
}
