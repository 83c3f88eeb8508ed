import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Switch } from 'react-native-paper';

import { playHaptic } from '@/core/haptics/play-haptic';
import { useTranslate } from '@/core/i18n/use-translate';
import { createStyles } from '@/core/theme/create-styles';

import { Icon } from './icon';
import { ListRow } from './list-row';

interface SwitchRowProps {
  readonly label: string;
  readonly value: boolean;
  /** Also called while `isLocked`, so that the caller can open the Paywall. */
  readonly onChange: (value: boolean) => void;
  readonly isLocked?: boolean;
  readonly leading?: ReactNode;
}

export function SwitchRow({
  label,
  value,
  onChange,
  isLocked,
  leading,
}: SwitchRowProps): ReactNode {
  const t = useTranslate();
  const styles = useStyles();

  function handleChange(nextValue: boolean): void {
    playHaptic('select');
    onChange(nextValue);
  }

  return (
    <ListRow
      title={label}
      leading={leading}
      trailing={
        <View style={styles.trailing}>
          {isLocked && (
            <View accessible role="img" aria-label={t('common.premiumOnly')}>
              <Icon icon={Lock} color="textSecondary" size="iconSmall" />
            </View>
          )}
          <Switch
            accessibilityLabel={label}
            value={value}
            onValueChange={handleChange}
          />
        </View>
      }
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  trailing: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
}));
