import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { AppDialog } from '@/core/components/app-dialog';
import { Button } from '@/core/components/button';
import { useTranslate } from '@/core/i18n/use-translate';
import { createStyles } from '@/core/theme/create-styles';

import { updateItem } from '../../../domain/models/item-factory';
import { type Marker, normalizeLabel } from '../../../domain/models/map-item';
import { LabelInput } from '../../components/label-input';
import { useItemActions } from '../../use-item-actions';

interface LabelDialogProps {
  readonly marker: Marker;
  readonly onClose: () => void;
}

export function LabelDialog({ marker, onClose }: LabelDialogProps): ReactNode {
  const t = useTranslate();
  const styles = useStyles();
  const { saveItem } = useItemActions();
  const [text, setText] = useState(marker.label ?? '');
  const label = normalizeLabel(text);

  function saveLabel(): void {
    saveItem(updateItem(marker, { label }));
    onClose();
  }

  return (
    <AppDialog
      title={t('sheet.markerLabel')}
      onDismiss={label === marker.label ? onClose : undefined}
      actions={
        <>
          <Button label={t('common.save')} onPress={saveLabel} />
          <Button label={t('common.cancel')} tone="neutral" onPress={onClose} />
        </>
      }
    >
      <View style={styles.field}>
        <LabelInput
          autoFocus
          value={text}
          onChangeText={setText}
          onSubmitEditing={saveLabel}
        />
      </View>
    </AppDialog>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  field: { borderRadius: radii.field, backgroundColor: colors.fill },
}));
