import type { ComponentProps, ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { TextField } from '../ui/TextField';

type VerbatimFieldProps<Values extends FieldValues> = ComponentProps<
  typeof TextField
> & {
  control: Control<Values>;
  name: FieldPath<Values>;
};

/** A form field that the keyboard neither corrects, capitalizes nor suggests for. */
export function VerbatimField<Values extends FieldValues>({
  control,
  name,
  ...props
}: VerbatimFieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      value={field.value}
      errorMessage={fieldState.error?.message}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      onChangeText={field.onChange}
      {...props}
    />
  );
}
