import type { LucideIcon } from 'lucide-react-native';
import { type ReactNode, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { createStyles } from '@/core/theme/create-styles';
import { useAppTheme } from '@/core/theme/theme';

import { AppText } from './app-text';
import { FieldError } from './field-error';
import { ThemedIcon } from './themed-icon';

interface BareInputProps extends TextInputProps {
  /** The accessible name. */
  readonly label: string;
}

/** A themed text input with no box around it. */
export function BareInput({
  label,
  style,
  ...inputProps
}: BareInputProps): ReactNode {
  const { colors, isDark } = useAppTheme();
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      style={[useStyles().input, style]}
      {...inputProps}
    />
  );
}

interface TextFieldProps extends Omit<BareInputProps, 'style'> {
  /** Shows `label` above the field. */
  readonly showsLabel?: boolean;
  readonly icon?: LucideIcon;
  readonly trailing?: ReactNode;
  readonly error?: string;
  /** For a field whose error is shown elsewhere. */
  readonly isInvalid?: boolean;
}

export function TextField({
  showsLabel,
  icon,
  trailing,
  error,
  isInvalid = error !== undefined,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={styles.field}>
      {showsLabel && (
        <AppText aria-hidden variant="caption" color="textSecondary">
          {inputProps.label}
        </AppText>
      )}
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          isInvalid && styles.invalid,
        ]}
      >
        {icon && <ThemedIcon icon={icon} color="textSecondary" />}
        <BareInput
          {...inputProps}
          style={styles.boxInput}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {trailing}
      </View>
      {error !== undefined && <FieldError text={error} />}
    </View>
  );
}

const useStyles = createStyles(
  ({ colors, radii, spacing, sizes, typography }) => ({
    input: {
      fontFamily: typography.body.fontFamily,
      fontSize: typography.body.fontSize,
      color: colors.text,
      minWidth: 0,
      minHeight: sizes.touchTarget,
      padding: 0,
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    field: { gap: spacing.xs },
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.md,
      borderRadius: radii.field,
      borderWidth: sizes.border,
      borderColor: 'transparent',
      backgroundColor: colors.fill,
    },
    boxInput: { flex: 1 },
    focused: { borderColor: colors.primary },
    invalid: { borderColor: colors.danger },
  })
);
