import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { type PressableProps, View } from 'react-native';

import { createStyles } from '@/core/theme/create-styles';
import type { ColorName } from '@/core/theme/palette';

import { AppText } from './app-text';
import { ThemedIcon } from './themed-icon';
import { Touchable } from './touchable';

interface ListRowProps extends Pick<
  PressableProps,
  | 'role'
  | 'aria-label'
  | 'aria-checked'
  | 'onPress'
  | 'onLongPress'
  | 'disabled'
> {
  readonly title: string;
  readonly titleColor?: ColorName;
  readonly subtitle?: string;
  readonly leading?: ReactNode;
  /** Defaults to a chevron when the row is pressable; `null` shows nothing. */
  readonly trailing?: ReactNode;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  trailing,
  ...pressableProps
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const hasChevron = pressableProps.onPress && trailing === undefined;
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <AppText variant="row" color={titleColor}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
      {hasChevron ? (
        <ThemedIcon
          icon={ChevronRight}
          color="textSecondary"
          size="iconSmall"
        />
      ) : (
        trailing
      )}
    </>
  );

  if (!pressableProps.onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable style={styles.row} {...pressableProps}>
      {content}
    </Touchable>
  );
}

const useStyles = createStyles(({ spacing, sizes }) => ({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm + spacing.xxs,
  },
  text: { flex: 1 },
}));
