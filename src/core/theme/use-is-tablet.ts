import { useWindowDimensions } from 'react-native';

import { useTheme } from './theme';

export function useIsTablet(): boolean {
  return useWindowDimensions().width >= useTheme().sizes.tabletBreakpoint;
}
