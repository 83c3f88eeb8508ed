import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { ThemedIcon } from '@/core/components/themed-icon';
import { useTranslate } from '@/core/i18n/use-translate';
import { createStyles } from '@/core/theme/create-styles';

export function FollowBadge(): ReactNode {
  const t = useTranslate();
  return (
    <View style={useStyles().badge}>
      <ThemedIcon icon={Navigation} color="primary" size="iconSmall" />
      <AppText variant="captionStrong" color="primary">
        {t('sheet.following')}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  badge: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs + spacing.xxs,
    borderRadius: radii.full,
    backgroundColor: colors.primaryTint,
  },
}));
