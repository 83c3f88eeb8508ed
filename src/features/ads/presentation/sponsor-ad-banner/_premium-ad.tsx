import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { BrandMark } from '@/core/components/brand-mark';
import { Touchable } from '@/core/components/touchable';
import { useTranslate } from '@/core/i18n/use-translate';
import { useAppSize } from '@/core/theme/app-size';
import { createStyles } from '@/core/theme/create-styles';
import { useAppTheme } from '@/core/theme/theme';
import { openPaywall } from '@/features/subscription/presentation/open-paywall';

import { AdMark } from '../ad-mark';

/** The narrowest window, at the default text size, that fits every part. */
const FULL_LAYOUT_WIDTH = 360;

export function PremiumAd(): ReactNode {
  const t = useTranslate();
  const styles = useStyles();
  const { sizes, maxChromeFontScale } = useAppTheme();
  const { width } = useAppSize();
  const { fontScale } = useWindowDimensions();
  const fitsFullLayout =
    width >= FULL_LAYOUT_WIDTH * Math.min(fontScale, maxChromeFontScale);
  const textProps = {
    numberOfLines: 1,
    maxFontSizeMultiplier: maxChromeFontScale,
  };

  return (
    <Touchable onPress={openPaywall} style={styles.banner}>
      {fitsFullLayout && <BrandMark size={sizes.badge} />}
      <View style={styles.text}>
        <AppText variant="label" {...textProps}>
          {t('ads.premiumHeadline')}
        </AppText>
        <View style={styles.advertiser}>
          <AdMark />
          <AppText
            variant="caption"
            color="textSecondary"
            style={styles.text}
            {...textProps}
          >
            {t('paywall.title')}
          </AppText>
        </View>
      </View>
      <View style={styles.action}>
        <AppText variant="label" color="primary" {...textProps}>
          {t('ads.seePlans')}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  banner: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  text: { flex: 1, gap: spacing.xxs },
  advertiser: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  action: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.primaryTint,
  },
}));
