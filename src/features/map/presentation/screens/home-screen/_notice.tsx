import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import Animated, { FadeIn } from 'react-native-reanimated';

import { useAnnouncement } from '@/core/accessibility/use-announcement';
import { AppText } from '@/core/components/app-text';
import { OverlaySurface } from '@/core/components/overlay-surface';
import { ThemedIcon } from '@/core/components/themed-icon';
import { createStyles } from '@/core/theme/create-styles';
import type { ColorName } from '@/core/theme/palette';
import { useAppTheme } from '@/core/theme/theme';

interface NoticeProps {
  readonly text: string;
  readonly icon?: LucideIcon;
  readonly iconColor?: ColorName;
}

/** A line of text that floats above the map and lets touches through. */
export function Notice({ text, icon, iconColor }: NoticeProps): ReactNode {
  const styles = useStyles();
  const { radii, durations, maxChromeFontScale } = useAppTheme();
  useAnnouncement(text);

  return (
    <Animated.View
      entering={FadeIn.duration(durations.fade)}
      style={styles.frame}
    >
      <OverlaySurface cornerRadius={radii.control} style={styles.surface}>
        {icon && <ThemedIcon icon={icon} color={iconColor} size="iconSmall" />}
        <AppText
          variant="notice"
          maxFontSizeMultiplier={maxChromeFontScale}
          style={styles.text}
        >
          {text}
        </AppText>
      </OverlaySurface>
    </Animated.View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  frame: { maxWidth: '100%', pointerEvents: 'none' },
  surface: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm + spacing.xxs,
  },
  text: { flexShrink: 1 },
}));
