import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { VerbatimField, type FormFieldProps } from './VerbatimField';

export function ServerAddressField<Values extends FieldValues>(
  props: FormFieldProps<Values>,
): ReactNode {
  return (
    <VerbatimField
      {...props}
      label="Server address"
      placeholder="Such as story.example.org"
      inputMode="url"
    />
  );
}
