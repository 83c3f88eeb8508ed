import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { Button } from '@/core/components/button';
import { FieldError } from '@/core/components/field-error';
import { TextField } from '@/core/components/text-field';
import { useCoreServices } from '@/core/context/core-context';
import type { Axis } from '@/core/geo/coordinate-text';
import { createStyles } from '@/core/theme/create-styles';

import { findTypedPair } from '../../../domain/circle-draft';
import {
  formatCoordinates,
  formatDegrees,
} from '../../../domain/measurement-format';
import type { CircleForm } from './_use-circle-form';

const AXES = ['lat', 'lng'] as const;
// `decimal-pad` has no minus sign.
const KEYBOARD_TYPE =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface CoordinateFieldsProps {
  readonly form: CircleForm;
  readonly onFocus: () => void;
}

/** Latitude and longitude. A pair entered in either field fills both. */
export function CoordinateFields({
  form,
  onFocus,
}: CoordinateFieldsProps): ReactNode {
  const { translate: t, locale } = useCoreServices();
  const styles = useStyles();
  const { draft, validation } = form;
  const errors = AXES.flatMap((axis) =>
    validation[axis].isErr() ? [validation[axis].error] : []
  );
  const swappedPosition = errors.find(
    (error) => error.swappedPosition
  )?.swappedPosition;

  function getText(axis: Axis): string {
    const degrees = validation[axis].unwrapOr(draft.center[axis]);
    return (
      draft.centerTexts[axis] ??
      formatDegrees(degrees).replace('.', locale.separators.decimal)
    );
  }

  function changeText(axis: Axis, text: string): void {
    // A pair that is being typed is split only when the field loses focus.
    const isKeystroke =
      text.slice(0, -1) === getText(axis) ||
      text === getText(axis).slice(0, -1);
    const pair = isKeystroke ? undefined : findTypedPair(text, axis);
    if (pair) {
      form.setCenter(pair, 'coordinates');
    } else {
      form.setCenterText(axis, text);
    }
  }

  function splitTypedPair(axis: Axis): void {
    const pair = findTypedPair(draft.centerTexts[axis], axis);
    if (pair) form.setCenter(pair, 'coordinates');
  }

  return (
    <>
      <View style={styles.row}>
        {AXES.map((axis) => (
          <View key={axis} style={styles.field}>
            <TextField
              showsLabel
              label={t(`editor.${axis}`)}
              value={getText(axis)}
              isInvalid={validation[axis].isErr()}
              keyboardType={KEYBOARD_TYPE}
              autoCorrect={false}
              selectTextOnFocus
              onFocus={onFocus}
              onChangeText={(text) => changeText(axis, text)}
              onBlur={() => splitTypedPair(axis)}
            />
          </View>
        ))}
      </View>
      {errors.map((error, index) => (
        <FieldError key={index} text={t(error)} />
      ))}
      {swappedPosition && (
        <Button
          isCompact
          tone="tonal"
          label={t('editor.useSwapped', {
            coordinates: formatCoordinates(swappedPosition, locale.separators),
          })}
          onPress={() => form.setCenter(swappedPosition, 'coordinates')}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  field: { flex: 1 },
}));
