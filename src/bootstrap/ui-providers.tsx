import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useMemo } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ThemeProvider } from 'react-native-paper';

import { AppSizeProvider } from '@/core/theme/app-size';
import { createPaperTheme } from '@/core/theme/paper-theme';
import { useAppTheme } from '@/core/theme/theme';

export function UiProviders({
  children,
}: {
  readonly children: ReactNode;
}): ReactNode {
  const theme = useAppTheme();
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);

  return (
    <GestureHandlerRootView
      style={{ flex: 1, backgroundColor: theme.colors.background }}
    >
      <StatusBar style="auto" />
      <ThemeProvider theme={paperTheme}>
        <AppSizeProvider>{children}</AppSizeProvider>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
