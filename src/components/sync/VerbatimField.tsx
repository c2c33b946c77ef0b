import type { ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { FormTextField, type FormTextFieldProps } from '../ui/FormTextField';

export interface FormFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
}

/** A form field that the keyboard neither corrects, capitalizes nor suggests for. */
export function VerbatimField<Values extends FieldValues>(
  props: FormTextFieldProps<Values>,
): ReactNode {
  return (
    <FormTextField
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      {...props}
    />
  );
}
