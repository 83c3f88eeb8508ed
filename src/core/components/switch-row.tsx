import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Switch } from 'react-native-paper';

import { playHaptic } from '@/core/haptics/play-haptic';
import { useTranslate } from '@/core/i18n/use-translate';
import { createStyles } from '@/core/theme/create-styles';

import { ListRow } from './list-row';
import { ThemedIcon } from './themed-icon';
import { Touchable } from './touchable';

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
    <View style={styles.row}>
      {/* It widens the touch target; the switch stays the one named control. */}
      <Touchable
        role="none"
        accessible={false}
        tabIndex={-1}
        onPress={() => handleChange(!value)}
        style={styles.label}
      >
        <ListRow
          title={label}
          leading={leading}
          trailing={
            isLocked && (
              <View accessible role="img" aria-label={t('common.premiumOnly')}>
                <ThemedIcon
                  icon={Lock}
                  color="textSecondary"
                  size="iconSmall"
                />
              </View>
            )
          }
        />
      </Touchable>
      <Switch
        accessibilityLabel={label}
        value={value}
        onValueChange={handleChange}
      />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.lg },
  label: { flex: 1 },
}));
