import type { ReactNode } from 'react';
import { mergeClassNames } from './class-names';
import { TextInput, type TextInputProps } from './TextInput';

export function NumberInput({
  className,
  ...props
}: TextInputProps): ReactNode {
  return (
    <TextInput
      inputMode="numeric"
      // Gives iOS's number pad, which has no return key, a Done button.
      enterKeyHint="done"
      maxFontSizeMultiplier={1.3}
      selectTextOnFocus
      className={mergeClassNames(
        'min-h-11 rounded-xl border border-control bg-background text-center focus:border-primary',
        props.value && 'font-sans-semibold',
        className,
      )}
      {...props}
    />
  );
}
