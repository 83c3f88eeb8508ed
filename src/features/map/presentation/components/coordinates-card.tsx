import * as Clipboard from 'expo-clipboard';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/core/accessibility/use-announcement';
import { AppText } from '@/core/components/app-text';
import { Card } from '@/core/components/card';
import { IconButton } from '@/core/components/icon-button';
import { useCoreServices } from '@/core/context/core-context';
import type { LatLng } from '@/core/geo/lat-lng';
import { playHaptic } from '@/core/haptics/play-haptic';
import { createStyles } from '@/core/theme/create-styles';

import {
  formatCoordinates,
  formatPortableCoordinates,
} from '../../domain/measurement-format';

const COPIED_TIMEOUT_MS = 2000;

interface CoordinatesCardProps {
  readonly label: string;
  readonly position: LatLng;
}

export function CoordinatesCard({
  label,
  position,
}: CoordinatesCardProps): ReactNode {
  const { translate: t, locale } = useCoreServices();
  const styles = useStyles();
  const [isCopied, setIsCopied] = useState(false);
  useAnnouncement(isCopied ? t('sheet.copied') : undefined);

  useEffect(() => {
    if (!isCopied) return;
    const timer = setTimeout(() => setIsCopied(false), COPIED_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isCopied]);

  async function copyCoordinates(): Promise<void> {
    playHaptic('confirm');
    setIsCopied(
      await Clipboard.setStringAsync(formatPortableCoordinates(position))
    );
  }

  return (
    <Card style={styles.card}>
      <View style={styles.text}>
        <AppText
          variant="caption"
          color={isCopied ? 'success' : 'textSecondary'}
        >
          {isCopied ? t('sheet.copied') : label}
        </AppText>
        <AppText variant="row" style={styles.value}>
          {formatCoordinates(position, locale.separators)}
        </AppText>
      </View>
      <IconButton
        icon={isCopied ? Check : Copy}
        label={t('sheet.copy')}
        appearance="plain"
        color={isCopied ? 'success' : 'primary'}
        onPress={() => void copyCoordinates()}
      />
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  text: { flex: 1 },
  value: { fontVariant: ['tabular-nums'] },
}));
