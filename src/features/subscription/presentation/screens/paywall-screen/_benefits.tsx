import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { IconBadge } from '@/core/components/icon-badge';
import { useTranslate } from '@/core/i18n/use-translate';
import { createStyles } from '@/core/theme/create-styles';

const BENEFITS = [
  { name: 'follow', icon: Navigation },
  { name: 'fill', icon: CircleDashed },
  { name: 'ads', icon: EyeOff },
] as const;

export function Benefits(): ReactNode {
  const t = useTranslate();
  const styles = useStyles();
  return (
    <View style={styles.list}>
      {BENEFITS.map(({ name, icon }) => (
        <View accessible key={name} style={styles.row}>
          <IconBadge icon={icon} />
          <View style={styles.text}>
            <AppText variant="button">{t(`paywall.${name}.title`)}</AppText>
            <AppText variant="caption" color="textSecondary">
              {t(`paywall.${name}.body`)}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  list: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
}));
