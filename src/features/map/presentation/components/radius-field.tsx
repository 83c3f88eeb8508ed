import type { Result } from 'neverthrow';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { FieldError } from '@/core/components/field-error';
import { BareInput } from '@/core/components/text-field';
import { useCoreServices } from '@/core/context/core-context';
import type { Message } from '@/core/i18n/message';
import { createStyles } from '@/core/theme/create-styles';

import { formatArea, getAreaUnit } from '../../domain/measurement-format';
import type { Radius, RadiusUnit } from '../../domain/models/radius';
import { UnitPicker } from './unit-picker';

const MAX_TEXT_LENGTH = 24;

interface RadiusFieldProps {
  readonly text: string;
  readonly unit: RadiusUnit;
  /** `parseRadius` of `text` and `unit`. */
  readonly result: Result<Radius, Message>;
  readonly onChangeText: (text: string) => void;
  readonly onChangeUnit: (unit: RadiusUnit) => void;
  readonly onFocus?: () => void;
}

/** A radius and its unit, with the area or the error below them. */
export function RadiusField({
  text,
  unit,
  result,
  onChangeText,
  onChangeUnit,
  onFocus,
}: RadiusFieldProps): ReactNode {
  const { translate: t, locale } = useCoreServices();
  const styles = useStyles();

  return (
    <View>
      <View style={styles.row}>
        <View style={styles.value}>
          <AppText aria-hidden variant="caption" color="textSecondary">
            {t('radius.label')}
          </AppText>
          <BareInput
            label={t('radius.label')}
            value={text}
            onChangeText={onChangeText}
            onFocus={onFocus}
            keyboardType="decimal-pad"
            maxLength={MAX_TEXT_LENGTH}
            selectTextOnFocus
            style={styles.input}
          />
        </View>
        <UnitPicker value={unit} onChange={onChangeUnit} />
      </View>
      {result.isErr() ? (
        <FieldError text={t(result.error)} />
      ) : (
        <AppText variant="caption" color="textSecondary">
          {t('radius.area', {
            area: formatArea(result.value, locale.separators),
            unit: getAreaUnit(unit),
          })}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing, typography, sizes }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  value: { flexGrow: 1, flexBasis: sizes.badgeLarge },
  input: {
    width: '100%',
    fontVariant: ['tabular-nums'],
    fontFamily: typography.pageTitle.fontFamily,
    fontSize: typography.pageTitle.fontSize,
    letterSpacing: typography.pageTitle.letterSpacing,
  },
}));
