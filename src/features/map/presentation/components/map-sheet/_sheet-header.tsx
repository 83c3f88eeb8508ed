import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { IconButton } from '@/core/components/icon-button';
import { useTranslate } from '@/core/i18n/use-translate';
import { createStyles } from '@/core/theme/create-styles';
import { useAppTheme } from '@/core/theme/theme';

import { returnToMap } from '../../map-navigation';

interface SheetHeaderProps {
  readonly badge: ReactNode;
  readonly title: string;
  readonly subtitle: string;
}

export function SheetHeader({
  badge,
  title,
  subtitle,
}: SheetHeaderProps): ReactNode {
  const t = useTranslate();
  const styles = useStyles();
  const { maxChromeFontScale } = useAppTheme();

  return (
    <View style={styles.row}>
      {badge}
      <View style={styles.text}>
        <AppText
          role="heading"
          variant="sheetTitle"
          maxFontSizeMultiplier={maxChromeFontScale}
        >
          {title}
        </AppText>
        <AppText variant="subhead" color="textSecondary" numberOfLines={2}>
          {subtitle}
        </AppText>
      </View>
      <IconButton
        icon={X}
        label={t('common.close')}
        appearance="subtle"
        onPress={returnToMap}
      />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginRight: -spacing.xs,
  },
  text: { flex: 1 },
}));
