import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { useTranslate } from '@/core/i18n/use-translate';
import { createStyles } from '@/core/theme/create-styles';
import { useAppTheme } from '@/core/theme/theme';

export function AdMark(): ReactNode {
  const t = useTranslate();
  return (
    <View style={useStyles().mark}>
      <AppText
        variant="small"
        color="textSecondary"
        maxFontSizeMultiplier={useAppTheme().maxChromeFontScale}
      >
        {t('ads.mark')}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  mark: {
    paddingHorizontal: spacing.xs,
    borderRadius: spacing.xs,
    borderWidth: sizes.hairline,
    borderColor: colors.textSecondary,
  },
}));
