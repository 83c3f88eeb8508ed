import { useAppSize } from './app-size';
import { useTheme } from './theme';

export function useIsTablet(): boolean {
  return useAppSize().width >= useTheme().sizes.tabletBreakpoint;
}
