import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Card } from '@/core/components/card';
import { SegmentedControl } from '@/core/components/segmented-control';
import { useTranslate } from '@/core/i18n/use-translate';
import { createStyles } from '@/core/theme/create-styles';
import { useLocationState } from '@/features/location/presentation/location-context';

import { CENTER_MODES } from '../../../domain/circle-draft';
import { CoordinateFields } from './_coordinate-fields';
import type { CircleForm } from './_use-circle-form';

interface CenterCardProps {
  readonly form: CircleForm;
  /** Called when the user starts to work in this card. */
  readonly onActivate: () => void;
}

export function CenterCard({ form, onActivate }: CenterCardProps): ReactNode {
  const t = useTranslate();
  const styles = useStyles();
  const isLocating = useLocationState((state) => state.isLocating);

  return (
    <Card isPadded style={styles.card}>
      <View style={styles.captions}>
        <AppText aria-hidden variant="caption" color="textSecondary">
          {t('editor.center')}
        </AppText>
        {isLocating && (
          <AppText role="status" variant="caption" color="primary">
            {t('map.locating')}
          </AppText>
        )}
      </View>
      <SegmentedControl
        label={t('editor.center')}
        options={CENTER_MODES.map((value) => ({
          value,
          label: t(`editor.center.${value}`),
        }))}
        value={form.draft.centerMode}
        onChange={(centerMode) => {
          onActivate();
          void form.selectCenterMode(centerMode);
        }}
      />
      {form.draft.centerMode === 'coordinates' && (
        <CoordinateFields form={form} onFocus={onActivate} />
      )}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.sm, paddingHorizontal: spacing.md },
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xs,
  },
}));
