import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { Image } from 'react-native';

import { Touchable } from '@/core/components/touchable';
import { useNotifications } from '@/core/notifications/use-notifications';
import { createStyles } from '@/core/theme/create-styles';

import type { SponsorAd } from '../../domain/sponsor-ad';
import { AdMark } from '../ad-mark';

interface ImageAdProps {
  readonly ad: SponsorAd;
  readonly onImageError: () => void;
}

export function ImageAd({ ad, onImageError }: ImageAdProps): ReactNode {
  const styles = useStyles();
  const { showSnackbar } = useNotifications();

  return (
    <Touchable
      role="link"
      aria-label={ad.altText}
      onPress={() =>
        openURL(ad.linkUrl).catch(() => showSnackbar({ key: 'ads.linkFailed' }))
      }
      style={styles.banner}
    >
      <AdMark />
      <Image
        aria-hidden
        testID="sponsor-image"
        source={{ uri: ad.imageUrl }}
        resizeMode="contain"
        onError={onImageError}
        style={styles.image}
      />
    </Touchable>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  banner: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  image: { flex: 1, height: '100%' },
}));
