import type { ReactNode } from 'react';

import { createStyles } from '@/core/theme/create-styles';

import { AppText } from './app-text';

export function SectionTitle({
  children,
}: {
  readonly children: string;
}): ReactNode {
  return (
    <AppText
      role="heading"
      variant="captionStrong"
      color="textSecondary"
      style={useStyles().title}
    >
      {children}
    </AppText>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  title: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
}));
