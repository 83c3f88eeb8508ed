import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { type ComponentType, Fragment, type ReactNode } from 'react';

import type { Adapters } from './adapters';
import { AppProviders } from './app-providers';

/** Starts the app on `adapters`, inside `Frame` if an entry gives one. */
export function registerApp(
  adapters: Adapters,
  Frame: ComponentType<{ children: ReactNode }> = Fragment
): void {
  const routes = require.context('../app', true, /\.tsx$/);
  void SplashScreen.preventAutoHideAsync();

  registerRootComponent(function App() {
    return (
      <Frame>
        <AppProviders adapters={adapters}>
          <ExpoRoot context={routes} />
        </AppProviders>
      </Frame>
    );
  });
}
