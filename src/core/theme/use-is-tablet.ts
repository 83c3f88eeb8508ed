import { useAppSize } from './app-size';
import { useAppTheme } from './theme';

export function useIsTablet(): boolean {
  return useAppSize().width >= useAppTheme().sizes.tabletBreakpoint;
}
