import type {ComponentProps} from 'react';
import {type Control, type FieldPath, useController} from 'react-hook-form';

import {TextField} from '@/components/TextField';

interface FormTextFieldProps<
  Values extends Record<string, string>,
  Output,
> extends Omit<ComponentProps<typeof TextField>, 'value' | 'error' | 'hint'> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  getHint: (text: string) => string | undefined;
}

/** A field for one figure of a form. `onChangeText` runs after the form has the new text. */
export function FormTextField<Values extends Record<string, string>, Output>({
  control,
  name,
  getHint,
  onChangeText,
  ...props
}: FormTextFieldProps<Values, Output>) {
  const {
    field: {ref, value, onChange},
    fieldState,
  } = useController({control, name});
  return (
    <TextField
      {...props}
      ref={ref}
      isMonospaced
      value={value}
      onChangeText={text => {
        onChange(text);
        onChangeText?.(text);
      }}
      error={fieldState.error?.message}
      hint={getHint(value)}
    />
  );
}
