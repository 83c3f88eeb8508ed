import { StyleSheet } from 'react-native';

import { darkTheme, lightTheme, type Theme, useAppTheme } from './theme';

/** Builds a style sheet for each theme, and returns a hook that picks one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme));
  const darkStyles = StyleSheet.create(buildStyles(darkTheme));

  return function useStyles() {
    return useAppTheme().isDark ? darkStyles : lightStyles;
  };
}
