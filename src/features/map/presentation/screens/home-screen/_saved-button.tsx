import { router } from 'expo-router';
import List from 'lucide-react-native/icons/list';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { OverlaySurface } from '@/core/components/overlay-surface';
import { ThemedIcon } from '@/core/components/themed-icon';
import { Touchable } from '@/core/components/touchable';
import { useCoreServices } from '@/core/context/core-context';
import { formatDecimalText } from '@/core/i18n/decimal-text';
import { createStyles } from '@/core/theme/create-styles';
import { useAppTheme } from '@/core/theme/theme';

import { useItemState } from '../../map-context';

export function SavedButton(): ReactNode {
  const { translate: t, locale } = useCoreServices();
  const styles = useStyles();
  const { radii, maxChromeFontScale } = useAppTheme();
  const itemCount = useItemState(
    (state) => state.circleCount + state.markerCount
  );

  return (
    <OverlaySurface cornerRadius={radii.full}>
      <Touchable
        aria-label={t('map.saved')}
        onPress={() => router.push('/saved')}
        style={styles.button}
      >
        <ThemedIcon icon={List} />
        <AppText variant="button" maxFontSizeMultiplier={maxChromeFontScale}>
          {t('map.saved')}
        </AppText>
        {itemCount > 0 && (
          <View style={styles.count}>
            <AppText
              variant="captionStrong"
              maxFontSizeMultiplier={maxChromeFontScale}
            >
              {formatDecimalText(String(itemCount), locale.separators)}
            </AppText>
          </View>
        )}
      </Touchable>
    </OverlaySurface>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  count: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.full,
    backgroundColor: colors.fill,
  },
}));
