import type { Result } from 'neverthrow';
import type { ReactNode } from 'react';

import { Card, Separator } from '@/core/components/card';
import { SectionTitle } from '@/core/components/section-title';
import { SwitchRow } from '@/core/components/switch-row';
import type { Message } from '@/core/i18n/message';
import { useTranslate } from '@/core/i18n/use-translate';
import type { Radius, RadiusUnit } from '@/features/map/domain/models/radius';
import { RadiusField } from '@/features/map/presentation/components/radius-field';

export interface RadiusForm {
  readonly isEnabled: boolean;
  readonly text: string;
  readonly unit: RadiusUnit;
}

interface RadiusCardProps {
  readonly form: RadiusForm;
  readonly result: Result<Radius, Message>;
  readonly onChange: (form: RadiusForm) => void;
}

export function RadiusCard({
  form,
  result,
  onChange,
}: RadiusCardProps): ReactNode {
  const t = useTranslate();
  return (
    <>
      <SectionTitle>{t('import.circles')}</SectionTitle>
      <Card>
        <SwitchRow
          label={t('import.addCircles')}
          value={form.isEnabled}
          onChange={(isEnabled) => onChange({ ...form, isEnabled })}
        />
        {form.isEnabled && (
          <>
            <Separator />
            <Card isPadded>
              <RadiusField
                text={form.text}
                unit={form.unit}
                result={result}
                onChangeText={(text) => onChange({ ...form, text })}
                onChangeUnit={(unit) => onChange({ ...form, unit })}
              />
            </Card>
          </>
        )}
      </Card>
    </>
  );
}
