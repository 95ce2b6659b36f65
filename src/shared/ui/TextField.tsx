import {useState, type ReactNode, type Ref} from 'react';
import {
  StyleSheet,
  TextInput,
  type TextInputInstance,
  type TextInputProps,
} from 'react-native';

import type {ThemeColors} from '@/shared/theme/colors';
import {useThemeColors, useThemedStyles} from '@/shared/theme/ThemeProvider';
import {fonts, radii, sizes, spacing} from '@/shared/theme/tokens';

import {Field, type FieldProps} from './Field';
import {Icon, type IconName} from './Icon';
import {Row} from './Stack';

export interface TextFieldProps
  extends Omit<TextInputProps, 'children'>, FieldProps {
  label: string;
  /** Keeps `label` for screen readers only, where the screen already explains the field. */
  isLabelHidden?: boolean;
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInputInstance>;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  icon,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const colors = useThemeColors();
  const styles = useThemedStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Field label={isLabelHidden ? undefined : label} hint={hint} error={error}>
      <Row
        gap="sm"
        style={[
          styles.frame,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}>
        {icon && <Icon name={icon} size={22} />}
        {leading}
        <TextInput
          aria-label={label}
          autoComplete="off"
          autoCorrect={false}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          {...inputProps}
          style={[styles.input, style]}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {trailing}
      </Row>
    </Field>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    frame: {
      minHeight: sizes.control,
      // The padding gives way to the thicker border of `focused`, so that the text stays in place.
      padding: 1,
      paddingHorizontal: spacing.lg - 1,
      borderWidth: 1,
      borderRadius: radii.control,
      borderColor: colors.outline,
      backgroundColor: colors.card,
    },
    focused: {
      padding: 0,
      paddingHorizontal: spacing.lg - 2,
      borderWidth: 2,
      borderColor: colors.primary,
    },
    invalid: {borderColor: colors.error},
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: sizes.touchTarget,
      padding: 0,
      fontFamily: fonts.regular,
      fontSize: 16,
      color: colors.textPrimary,
    },
  });
