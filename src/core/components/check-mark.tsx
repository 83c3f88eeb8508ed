import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/core/theme/create-styles';

import { ThemedIcon } from './themed-icon';

/** Decorative: the row around it carries `aria-checked`. */
export function CheckMark({
  isChecked,
}: {
  readonly isChecked: boolean;
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.ring, isChecked && styles.checked]}>
      {isChecked && (
        <ThemedIcon icon={Check} color="onPrimary" size="iconSmall" />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes }) => ({
  ring: {
    width: sizes.iconLarge,
    height: sizes.iconLarge,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: sizes.hairline,
    borderColor: colors.textSecondary,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
