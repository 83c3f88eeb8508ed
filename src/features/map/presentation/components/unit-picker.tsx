import type { ReactNode } from 'react';

import { SegmentedControl } from '@/core/components/segmented-control';
import { useTranslate } from '@/core/i18n/use-translate';

import { RADIUS_UNITS, type RadiusUnit } from '../../domain/models/radius';

const OPTIONS = RADIUS_UNITS.map((unit) => ({ value: unit, label: unit }));

interface UnitPickerProps {
  readonly value: RadiusUnit | undefined;
  readonly onChange: (unit: RadiusUnit) => void;
  /** The accessible name of the group. Defaults to "Unit". */
  readonly label?: string;
}

export function UnitPicker({
  value,
  onChange,
  label,
}: UnitPickerProps): ReactNode {
  const t = useTranslate();
  return (
    <SegmentedControl
      label={label ?? t('radius.unit')}
      options={OPTIONS}
      value={value}
      onChange={onChange}
    />
  );
}
