import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import type { Translate } from '@/core/i18n/translate';
import { useTranslate } from '@/core/i18n/use-translate';
import { applyOpacity } from '@/core/theme/apply-opacity';
import { createStyles } from '@/core/theme/create-styles';

/** Formats `count` in at most four characters, rounded down: 999, 12k, 1M. */
function formatClusterCount(count: number, t: Translate): string {
  if (count < 1e3) return String(count);
  if (count < 1e6)
    return t('map.thousands', { count: Math.floor(count / 1e3) });
  return t('map.millions', { count: Math.floor(count / 1e6) });
}

/** The SDK clips a marker view to its first layout, so the size is fixed. */
export function ClusterBadge({
  itemCount,
}: {
  readonly itemCount: number;
}): ReactNode {
  const t = useTranslate();
  const styles = useStyles();
  return (
    <View collapsable={false} style={styles.halo}>
      <View style={styles.disc}>
        <AppText variant="small" color="onPrimary" allowFontScaling={false}>
          {formatClusterCount(itemCount, t)}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStyles(
  ({ colors, sizes, radii, spacing, opacities }) => ({
    halo: {
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      padding: spacing.xs,
      borderRadius: radii.full,
      backgroundColor: applyOpacity(colors.primary, opacities.tint),
    },
    disc: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.full,
      borderWidth: sizes.hairline,
      borderColor: colors.onSwatch,
      backgroundColor: colors.primary,
    },
  })
);
