import type {ReactNode} from 'react';
import {
  useController,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';

import {TextField, type TextFieldProps} from './TextField';

export const PHONE_INPUT = {keyboardType: 'phone-pad'} as const;
export const NAME_INPUT = {autoCapitalize: 'words'} as const;

interface FormTextFieldProps<
  Values extends FieldValues,
> extends TextFieldProps {
  form: Pick<UseFormReturn<Values>, 'control' | 'setFocus' | 'clearErrors'>;
  name: FieldPath<Values>;
  /** The field that the keyboard's action key moves to. */
  nextName?: FieldPath<Values>;
}

export function FormTextField<Values extends FieldValues>({
  form,
  name,
  nextName,
  ...props
}: FormTextFieldProps<Values>): ReactNode {
  const {
    field: {ref, value, onChange, onBlur},
    fieldState,
  } = useController({control: form.control, name});
  return (
    <TextField
      returnKeyType={nextName ? 'next' : 'done'}
      submitBehavior={nextName ? 'submit' : 'blurAndSubmit'}
      onSubmitEditing={nextName && (() => form.setFocus(nextName))}
      {...props}
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      onBlur={onBlur}
      onChangeText={text => {
        form.clearErrors(name);
        onChange(text);
      }}
    />
  );
}
