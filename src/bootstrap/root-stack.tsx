import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { ProgressOverlay } from '@/core/notifications/progress-overlay';
import { useAppTheme } from '@/core/theme/theme';

// An opaque screen detaches the Android map and leaks its renderer, so every
// screen there is a transparent modal. iOS keeps its own swipe gestures.
const IS_IOS = Platform.OS === 'ios';
// Unset means a card, or a modal when a link opens a page above another modal.
const PAGE_PRESENTATION = IS_IOS ? undefined : 'transparentModal';
const MODAL_OPTIONS = {
  presentation: IS_IOS ? 'modal' : 'transparentModal',
  animation: IS_IOS ? 'default' : 'slide_from_bottom',
} as const;

export function RootStack(): ReactNode {
  const { isDark } = useAppTheme();

  return (
    <ThemeProvider value={isDark ? DarkTheme : DefaultTheme}>
      <Stack
        screenOptions={{
          headerShown: false,
          presentation: PAGE_PRESENTATION,
          animation: 'slide_from_right',
        }}
      >
        <Stack.Screen name="(map)" options={{ presentation: 'card' }} />
        <Stack.Screen
          name="circle-editor"
          options={{ presentation: 'transparentModal', animation: 'none' }}
        />
        <Stack.Screen name="paywall" options={MODAL_OPTIONS} />
        <Stack.Screen name="restore" options={MODAL_OPTIONS} />
      </Stack>
      <ProgressOverlay />
    </ThemeProvider>
  );
}
