import type { ReactNode } from 'react';

import { AppText } from '@/core/components/app-text';
import { Card } from '@/core/components/card';
import { SectionTitle } from '@/core/components/section-title';
import { SegmentedControl } from '@/core/components/segmented-control';
import { useTranslate } from '@/core/i18n/use-translate';
import { createStyles } from '@/core/theme/create-styles';
import { RADIUS_UNITS } from '@/features/map/domain/models/radius';

import type { TableSetup } from '../../domain/import/import-plan';
import type { SourceUnit } from '../../domain/import/source-radius';
import type { TableChoices } from '../../domain/import/table/table';

const UNITS: readonly SourceUnit[] = [...RADIUS_UNITS, 'm'];
const OPTIONS = UNITS.map((unit) => ({ value: unit, label: unit }));

interface UnitCardProps {
  readonly setup: TableSetup;
  readonly onChange: (choices: TableChoices) => void;
}

export function UnitCard({ setup, onChange }: UnitCardProps): ReactNode {
  const t = useTranslate();
  const styles = useStyles();
  return (
    <>
      <SectionTitle>{t('import.unit')}</SectionTitle>
      <Card isPadded style={styles.card}>
        <AppText variant="subhead">{t('import.unit.question')}</AppText>
        <SegmentedControl
          label={t('import.unit')}
          options={OPTIONS}
          value={setup.choices.unit}
          onChange={(unit) => onChange({ ...setup.choices, unit })}
        />
      </Card>
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.md },
}));
