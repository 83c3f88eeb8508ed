import { type ReactNode, useState } from 'react';

import { Button } from '@/core/components/button';
import { FieldError } from '@/core/components/field-error';
import { Page } from '@/core/components/page';
import { ProgressBar } from '@/core/components/progress-bar';
import { useCoreServices } from '@/core/context/core-context';
import { getDefaultRadius } from '@/features/map/domain/models/default-radius';
import { parseRadius } from '@/features/map/domain/models/radius';
import { formatItemCounts } from '@/features/map/presentation/item-text';
import { useSettings } from '@/features/settings/presentation/settings-context';

import { MAX_FILE_ITEM_COUNT } from '../../domain/file-limits';
import { getOpenChoice } from '../../domain/import/import-plan';
import { TOO_MANY_ITEMS } from '../../domain/import/import-task';
import { useImportExportServices } from '../import-export-context';
import type { PreviewStep } from '../import-state';
import { ColumnsCard } from './_columns-card';
import { NotesCard } from './_notes-card';
import { ProgressPage } from './_progress-page';
import { RadiusCard, type RadiusForm } from './_radius-card';
import { SummaryCard } from './_summary-card';
import { UnitCard } from './_unit-card';
import { useSaveImport } from './_use-save-import';

export function PreviewPage({
  step,
}: {
  readonly step: PreviewStep;
}): ReactNode {
  const { translate: t, locale } = useCoreServices();
  const { importStore } = useImportExportServices();
  const { changeChoices, cancelSave, pickFile } = importStore.getState();
  const defaultUnit = useSettings((settings) => settings.defaultUnit);
  const [form, setForm] = useState<RadiusForm>({
    isEnabled: false,
    text: getDefaultRadius(defaultUnit).radiusValue,
    unit: defaultUnit,
  });

  const { plan, tableSetup } = step.preview;
  const { markerCount } = plan;
  const openChoice = getOpenChoice(step.preview);
  const hasRadius = form.isEnabled && markerCount > 0;
  const radiusResult = parseRadius(form.text, form.unit, locale.separators);
  const circleCount = plan.circleCount + (hasRadius ? markerCount : 0);
  const countsText = formatItemCounts({ circleCount, markerCount }, t);
  const saveImport = useSaveImport(countsText);

  if (step.status === 'saving') {
    return (
      <ProgressPage
        title={t('import.saving')}
        fileName={step.fileName}
        fraction={step.fraction}
        onCancel={cancelSave}
      />
    );
  }

  const skippedCount = plan.skips.reduce((sum, { count }) => sum + count, 0);
  const isEmpty = !openChoice && plan.items.length === 0;
  const isOverLimit = circleCount + markerCount > MAX_FILE_ITEM_COUNT;
  const error = isOverLimit ? TOO_MANY_ITEMS : step.saveError;
  const radius = hasRadius ? radiusResult.unwrapOr(undefined) : undefined;
  const canSave =
    step.status === 'preview' &&
    !openChoice &&
    !isOverLimit &&
    (!hasRadius || radius !== undefined);
  const getSummary = (): string => {
    if (openChoice) return t(`import.choose.${openChoice}`);
    return isEmpty ? t('import.nothing') : countsText;
  };
  const columnsCard = tableSetup && (
    <ColumnsCard setup={tableSetup} onChange={changeChoices} />
  );
  const hasColumnQuestion = tableSetup?.table.question !== undefined;

  return (
    <Page
      title={t('import.title')}
      footer={
        <>
          {error && <FieldError text={t(error)} />}
          {step.status === 'planning' && step.fraction > 0 && (
            <ProgressBar label={t('import.reading')} fraction={step.fraction} />
          )}
          {isEmpty ? (
            <Button label={t('import.chooseFile')} onPress={pickFile} />
          ) : (
            <Button
              label={t('import.confirm')}
              isDisabled={!canSave}
              onPress={() => void saveImport(radius)}
            />
          )}
        </>
      }
    >
      <SummaryCard
        summary={getSummary()}
        fileName={step.fileName}
        items={openChoice ? [] : plan.items}
        itemCount={openChoice ? 0 : circleCount + markerCount}
        skippedCount={openChoice ? 0 : skippedCount}
      />
      {hasColumnQuestion && columnsCard}
      {tableSetup?.hasUnitlessRadius && (
        <UnitCard setup={tableSetup} onChange={changeChoices} />
      )}
      {!openChoice && <NotesCard plan={plan} isTable={Boolean(tableSetup)} />}
      {!openChoice && markerCount > 0 && (
        <RadiusCard form={form} result={radiusResult} onChange={setForm} />
      )}
      {!hasColumnQuestion && columnsCard}
    </Page>
  );
}
