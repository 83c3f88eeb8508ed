import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '@/core/theme/create-styles';
import { useAppTheme } from '@/core/theme/theme';

import { SheetList } from './_sheet-list';
import { type PanelProps, useSheetPresence } from './_use-sheet-presence';

export function SidePanel<Row>(props: PanelProps<Row>): ReactNode {
  const styles = useStyles();
  const { spacing } = useAppTheme();
  const insets = useSafeAreaInsets();
  useSheetPresence(props, 0, true);

  return (
    <View
      role="region"
      aria-label={props.label}
      style={[
        styles.panel,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <View style={styles.header}>{props.header}</View>
      <SheetList {...props} isDraggable={false} bottomPadding={spacing.lg} />
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows, sizes, spacing }) => ({
  panel: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: sizes.sidePanel,
    borderRightWidth: sizes.hairline,
    borderColor: colors.overlayBorder,
    backgroundColor: colors.background,
    boxShadow: shadows.floating,
  },
  header: { padding: spacing.lg },
}));
