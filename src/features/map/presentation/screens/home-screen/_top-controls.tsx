import { router } from 'expo-router';
import Layers from 'lucide-react-native/icons/layers';
import Settings from 'lucide-react-native/icons/settings';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useTranslate } from '@/core/i18n/use-translate';
import { createStyles } from '@/core/theme/create-styles';

import { ControlGroup } from './_control-group';
import { SavedButton } from './_saved-button';
import { StatusNotices } from './_status-notices';
import { StylePicker } from './_style-picker';

export function TopControls(): ReactNode {
  const t = useTranslate();
  const styles = useStyles();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <View style={styles.row}>
        <View style={styles.start}>
          <SavedButton />
          <StatusNotices />
        </View>
        <ControlGroup
          controls={[
            {
              icon: Settings,
              label: t('map.settings'),
              onPress: () => router.push('/settings'),
            },
            {
              icon: Layers,
              label: t('map.style'),
              isActive: isPickerOpen,
              onPress: () => setIsPickerOpen(true),
            },
          ]}
        />
      </View>
      {isPickerOpen && <StylePicker onClose={() => setIsPickerOpen(false)} />}
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  start: {
    flex: 1,
    alignItems: 'flex-start',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
}));
