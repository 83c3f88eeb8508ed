import { type ReactNode, useState } from 'react';

import { AppDialog } from '@/core/components/app-dialog';
import { AppText } from '@/core/components/app-text';
import { Button } from '@/core/components/button';
import { useCoreServices } from '@/core/context/core-context';
import { formatDecimalText } from '@/core/i18n/decimal-text';
import { parseRadius, type Radius } from '@/features/map/domain/models/radius';
import { RadiusField } from '@/features/map/presentation/components/radius-field';

interface RadiusDialogProps {
  /** Also the label of the confirm button. */
  readonly title: string;
  readonly body: string;
  readonly initialRadius: Radius;
  readonly onConfirm: (radius: Radius) => void;
  readonly onClose: () => void;
}

export function RadiusDialog({
  title,
  body,
  initialRadius,
  onConfirm,
  onClose,
}: RadiusDialogProps): ReactNode {
  const { translate: t, locale } = useCoreServices();
  const { separators } = locale;
  const initialText = formatDecimalText(initialRadius.radiusValue, separators);
  const [text, setText] = useState(initialText);
  const [unit, setUnit] = useState(initialRadius.unit);
  const result = parseRadius(text, unit, separators);

  function confirmRadius(): void {
    if (result.isErr()) return;
    onClose();
    onConfirm(result.value);
  }

  return (
    <AppDialog
      title={title}
      onDismiss={text === initialText ? onClose : undefined}
      actions={
        <>
          <Button
            label={title}
            isDisabled={result.isErr()}
            onPress={confirmRadius}
          />
          <Button label={t('common.cancel')} tone="neutral" onPress={onClose} />
        </>
      }
    >
      <AppText color="textSecondary">{body}</AppText>
      <RadiusField
        text={text}
        unit={unit}
        result={result}
        onChangeText={setText}
        onChangeUnit={setUnit}
      />
    </AppDialog>
  );
}
