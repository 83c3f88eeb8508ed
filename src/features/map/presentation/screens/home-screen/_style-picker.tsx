import Check from 'lucide-react-native/icons/check';
import MapIcon from 'lucide-react-native/icons/map';
import Mountain from 'lucide-react-native/icons/mountain';
import Satellite from 'lucide-react-native/icons/satellite';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { IconBadge } from '@/core/components/icon-badge';
import { ListRow } from '@/core/components/list-row';
import { OverlaySurface } from '@/core/components/overlay-surface';
import { ThemedIcon } from '@/core/components/themed-icon';
import { playHaptic } from '@/core/haptics/play-haptic';
import { useTranslate } from '@/core/i18n/use-translate';
import { useBackButton } from '@/core/navigation/use-back-button';
import { createStyles } from '@/core/theme/create-styles';
import { useAppTheme } from '@/core/theme/theme';
import {
  useSettings,
  useSettingsStore,
} from '@/features/settings/presentation/settings-context';

import { MAP_STYLES } from '../../../domain/models/viewport';

const STYLE_ICONS = {
  normal: MapIcon,
  satellite: Satellite,
  terrain: Mountain,
};

export function StylePicker({
  onClose,
}: {
  readonly onClose: () => void;
}): ReactNode {
  const t = useTranslate();
  const styles = useStyles();
  const { radii } = useAppTheme();
  const { updateSettings } = useSettingsStore().getState();
  const currentStyle = useSettings((settings) => settings.mapStyle);
  useBackButton(onClose);

  return (
    <>
      <Pressable
        role="button"
        aria-label={t('common.close')}
        onPress={onClose}
        style={StyleSheet.absoluteFill}
      />
      <OverlaySurface
        role="radiogroup"
        aria-label={t('map.style')}
        cornerRadius={radii.control}
        style={styles.menu}
      >
        {MAP_STYLES.map((mapStyle) => (
          <ListRow
            key={mapStyle}
            role="radio"
            aria-label={t(`map.style.${mapStyle}`)}
            aria-checked={mapStyle === currentStyle}
            title={t(`map.style.${mapStyle}`)}
            leading={
              <IconBadge icon={STYLE_ICONS[mapStyle]} size="badgeSmall" />
            }
            trailing={
              mapStyle === currentStyle ? (
                <ThemedIcon icon={Check} color="primary" />
              ) : null
            }
            onPress={() => {
              playHaptic('select');
              updateSettings({ mapStyle });
              onClose();
            }}
          />
        ))}
      </OverlaySurface>
    </>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  menu: {
    position: 'absolute',
    top: spacing.md + sizes.control + spacing.sm,
    right: spacing.lg + sizes.control + spacing.sm,
    width: sizes.menu,
  },
}));
