import { createStyles } from '@/core/theme/create-styles';

/** The look that the draggable sheet and the form sheet share. */
export const useSheetStyles = createStyles(
  ({ colors, radii, shadows, sizes, spacing }) => ({
    header: {
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.lg + spacing.xs,
      paddingBottom: spacing.md,
    },
    background: {
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      borderTopWidth: sizes.hairline,
      borderColor: colors.overlayBorder,
      backgroundColor: colors.background,
      boxShadow: shadows.sheet,
    },
  })
);
