import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { BrandMark } from '@/core/components/brand-mark';
import { FailureScreen } from '@/core/components/failure-screen';
import { Spinner } from '@/core/components/spinner';
import { createStyles } from '@/core/theme/create-styles';
import { useAppTheme } from '@/core/theme/theme';
import { useAppFonts } from '@/core/theme/use-app-fonts';

import type { AppServices } from './app-services';

interface LaunchGateProps {
  readonly services: AppServices;
  readonly children: ReactNode;
}

/** Holds the routes back until the fonts and the stored data have loaded. */
export function LaunchGate({ services, children }: LaunchGateProps): ReactNode {
  const { core, map, settingsStore, subscription } = services;
  const styles = useStyles();
  const { sizes } = useAppTheme();
  const hasFonts = useAppFonts();
  const hasItems = useStore(map.itemStore, ({ status }) => status === 'ready');
  const loadError = useStore(map.itemStore, (state) =>
    state.status === 'failed' ? state.loadError : undefined
  );
  const hasSettings = useStore(
    settingsStore,
    ({ status }) => status === 'ready'
  );
  const hasEntitlement = useStore(
    subscription.entitlementStore,
    ({ status }) => status === 'ready'
  );

  useEffect(() => {
    if (hasFonts) SplashScreen.hide();
  }, [hasFonts]);

  // The settings come first, because the map opens on their camera.
  async function retryLoad(): Promise<void> {
    void subscription.entitlementStore.getState().refreshEntitlement();
    await settingsStore.getState().loadSettings();
    await map.itemStore.getState().loadItems();
  }

  if (hasFonts && loadError) {
    return (
      <FailureScreen
        title={core.translate('map.loadFailed')}
        body={core.translate(loadError)}
        onRetry={() => void retryLoad()}
      />
    );
  }
  if (hasFonts && hasItems && hasSettings && hasEntitlement) return children;
  return (
    <View style={styles.loading}>
      <BrandMark size={sizes.badgeLarge} />
      <Spinner />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  loading: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
  },
}));
