import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Card } from '@/core/components/card';
import { useCoreServices } from '@/core/context/core-context';
import { formatDecimalText } from '@/core/i18n/decimal-text';
import { createStyles } from '@/core/theme/create-styles';

import {
  formatArea,
  formatSurfaceArea,
  getAreaUnit,
} from '../../../domain/measurement-format';
import type { Circle } from '../../../domain/models/map-item';

/** A longer value gets a smaller type size, so that it fits on one line. */
const MAX_FIGURE_LENGTH = 16;

export function Measurements({
  circle,
}: {
  readonly circle: Circle;
}): ReactNode {
  const { translate: t, locale } = useCoreServices();
  const surfaceArea = formatSurfaceArea(circle, locale.separators);

  return (
    <View style={useStyles().row}>
      <Measurement
        label={t('radius.label')}
        value={formatDecimalText(circle.radiusValue, locale.separators)}
        unit={circle.unit}
      />
      <Measurement
        label={t('sheet.area')}
        value={formatArea(circle, locale.separators)}
        unit={getAreaUnit(circle.unit)}
        note={surfaceArea && t('sheet.surfaceArea', { area: surfaceArea })}
      />
    </View>
  );
}

interface MeasurementProps {
  readonly label: string;
  readonly value: string;
  readonly unit: string;
  readonly note?: string;
}

function Measurement({
  label,
  value,
  unit,
  note,
}: MeasurementProps): ReactNode {
  return (
    <Card accessible isPadded style={useStyles().card}>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <AppText variant={value.length > MAX_FIGURE_LENGTH ? 'header' : 'figure'}>
        {value}{' '}
        <AppText variant="subhead" color="textSecondary">
          {unit}
        </AppText>
      </AppText>
      {note !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {note}
        </AppText>
      )}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  card: { flexGrow: 1, maxWidth: '100%' },
}));
