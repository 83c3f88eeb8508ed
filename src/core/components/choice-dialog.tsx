import type { ReactNode } from 'react';

import { useTranslate } from '@/core/i18n/use-translate';

import { AppDialog } from './app-dialog';
import { Button } from './button';
import { CheckMark } from './check-mark';
import { DialogRows } from './dialog-rows';
import { ListRow } from './list-row';

interface Choice<Value> {
  readonly value: Value;
  readonly title: string;
  readonly subtitle?: string;
  /** Defaults to the title and the subtitle. */
  readonly accessibleName?: string;
}

interface ChoiceDialogProps<Value> {
  readonly title: string;
  readonly choices: readonly Choice<Value>[];
  readonly value: Value;
  readonly onSelect: (value: Value) => void;
  readonly onClose: () => void;
}

/** A radio group in a dialog, which closes when a choice is pressed. */
export function ChoiceDialog<Value extends string | number | undefined>({
  title,
  choices,
  value,
  onSelect,
  onClose,
}: ChoiceDialogProps<Value>): ReactNode {
  const t = useTranslate();
  return (
    <AppDialog
      title={title}
      onDismiss={onClose}
      actions={
        <Button tone="neutral" label={t('common.cancel')} onPress={onClose} />
      }
    >
      <DialogRows role="radiogroup" aria-label={title}>
        {choices.map((choice) => (
          <ListRow
            key={String(choice.value)}
            role="radio"
            aria-label={choice.accessibleName}
            aria-checked={choice.value === value}
            title={choice.title}
            subtitle={choice.subtitle}
            trailing={<CheckMark isChecked={choice.value === value} />}
            onPress={() => {
              onClose();
              onSelect(choice.value);
            }}
          />
        ))}
      </DialogRows>
    </AppDialog>
  );
}
