import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyles } from '@/core/theme/create-styles';

/** Aligns list rows, which pad themselves, with a dialog's title. */
export function DialogRows(props: Omit<ViewProps, 'style'>): ReactNode {
  return <View style={useStyles().rows} {...props} />;
}

const useStyles = createStyles(({ spacing }) => ({
  rows: { marginHorizontal: -spacing.lg },
}));
