import type { ReactNode } from 'react';
import { View } from 'react-native';
import { mergeClassNames } from './class-names';
import { FieldError } from './FieldError';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

type TextFieldProps = TextInputProps & {
  errorMessage?: string;
};

export function TextField({
  errorMessage,
  className,
  ...props
}: TextFieldProps): ReactNode {
  return (
    <View className="gap-2">
      <Text variant="label" className="px-4">
        {props.label}
      </Text>
      <TextInput
        className={mergeClassNames(
          'min-h-[54px] rounded-field border border-border bg-card px-4 py-3 text-[17px] leading-[22px] focus:border-primary',
          errorMessage && 'border-destructive focus:border-destructive',
          className,
        )}
        {...props}
      />
      <FieldError message={errorMessage} />
    </View>
  );
}
