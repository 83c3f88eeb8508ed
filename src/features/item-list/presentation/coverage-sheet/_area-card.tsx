import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Card } from '@/core/components/card';
import { createStyles } from '@/core/theme/create-styles';

interface AreaCardProps {
  readonly label: string;
  readonly value: string;
  readonly note: string;
  readonly action?: ReactNode;
}

export function AreaCard({
  label,
  value,
  note,
  action,
}: AreaCardProps): ReactNode {
  const styles = useStyles();
  return (
    <Card isPadded style={styles.card}>
      <View accessible style={styles.text}>
        <AppText variant="caption" color="textSecondary">
          {label}
        </AppText>
        <AppText variant="figure">{value}</AppText>
        <AppText variant="caption" color="textSecondary">
          {note}
        </AppText>
      </View>
      {action}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
  },
  text: { flex: 1 },
}));
