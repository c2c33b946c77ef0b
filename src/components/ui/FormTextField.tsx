import type { ComponentProps, ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { TextField } from './TextField';

export type FormTextFieldProps<Values extends FieldValues> = ComponentProps<
  typeof TextField
> & {
  /** Leave it out inside a FormProvider. */
  control?: Control<Values>;
  name: FieldPath<Values>;
};

/** A TextField that shows and edits one field of a form, with that field's error. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  ...props
}: FormTextFieldProps<Values>): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      errorMessage={fieldState.error?.message}
      onChangeText={onChange}
      {...props}
    />
  );
}
