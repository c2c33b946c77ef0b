import type { ComponentProps, ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { TextField } from '../ui/TextField';

export interface FormFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
}

/** A form field that the keyboard neither corrects, capitalizes nor suggests for. */
export function VerbatimField<Values extends FieldValues>({
  control,
  name,
  ...props
}: FormFieldProps<Values> & ComponentProps<typeof TextField>): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      errorMessage={fieldState.error?.message}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      onChangeText={onChange}
      {...props}
    />
  );
}
