import type { ReactNode } from 'react';

import { AppDialog } from '@/core/components/app-dialog';
import { AppText } from '@/core/components/app-text';
import { Button } from '@/core/components/button';
import { useTranslate } from '@/core/i18n/use-translate';
import { getDefaultRadius } from '@/features/map/domain/models/default-radius';
import { SwatchPicker } from '@/features/map/presentation/components/swatch-picker';
import { formatItemCounts } from '@/features/map/presentation/item-text';
import { useItemState } from '@/features/map/presentation/map-context';
import { useSettings } from '@/features/settings/presentation/settings-context';

import { RadiusDialog } from './_radius-dialog';
import type { Selection } from './_use-selection';
import { useSelectionActions } from './_use-selection-actions';

export type SelectionDialogName = 'recolor' | 'setRadius' | 'drawCircles';

interface SelectionDialogProps {
  readonly name: SelectionDialogName;
  readonly selection: Selection;
  readonly onClose: () => void;
}

export function SelectionDialog({
  name,
  selection,
  onClose,
}: SelectionDialogProps): ReactNode {
  const t = useTranslate();
  const actions = useSelectionActions(selection);
  const unit = useSettings((settings) => settings.defaultUnit);
  const defaultRadius = getDefaultRadius(unit);
  const [firstCircleId = ''] = selection.ids?.circle ?? [];
  const firstItem = useItemState((state) => state.items.getItem(firstCircleId));

  switch (name) {
    case 'recolor':
      return (
        <AppDialog
          title={t('selection.recolor')}
          onDismiss={onClose}
          actions={
            <Button
              label={t('common.cancel')}
              tone="neutral"
              onPress={onClose}
            />
          }
        >
          <AppText color="textSecondary">
            {t('selection.recolorBody', {
              items: formatItemCounts(selection, t),
            })}
          </AppText>
          <SwatchPicker
            value={undefined}
            onChange={(color) => {
              onClose();
              void actions.recolorItems(color);
            }}
          />
        </AppDialog>
      );
    case 'setRadius':
      return (
        <RadiusDialog
          title={t('selection.setRadius')}
          body={t('selection.setRadiusBody', {
            items: t('item.circleCount', { count: selection.circleCount }),
          })}
          initialRadius={
            firstItem?.kind === 'circle' ? firstItem : defaultRadius
          }
          onConfirm={(radius) => void actions.setRadius(radius)}
          onClose={onClose}
        />
      );
    case 'drawCircles':
      return (
        <RadiusDialog
          title={t('selection.drawCircles')}
          body={t('selection.drawCirclesBody', {
            count: selection.markerCount,
          })}
          initialRadius={defaultRadius}
          onConfirm={(radius) => void actions.drawCircles(radius)}
          onClose={onClose}
        />
      );
  }
}
