import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { VariantProps } from 'class-variance-authority';
import { cssInterop } from 'nativewind';
import { useContext, type ReactNode } from 'react';
import type { RefCallBack } from 'react-hook-form';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';
import { useThemeColors } from '@/hooks/use-theme';
import { mergeClassNames } from './class-names';
import { IsInSheetContext } from './sheet-context';
import { getTextClassName } from './Text';

// A sheet moves above the keyboard only for its own kind of input.
const SheetTextInput = cssInterop(BottomSheetTextInput, { className: 'style' });

export type TextInputProps = NativeTextInputProps &
  VariantProps<typeof getTextClassName> & {
    label: string;
    /** A form field's `ref`. A failed submit focuses the input, which scrolls it into view. */
    ref?: RefCallBack;
  };

/** An input without a frame, in the theme's type and colors. */
export function TextInput({
  label,
  variant,
  className,
  ...props
}: TextInputProps): ReactNode {
  const colors = useThemeColors();
  const Input = useContext(IsInSheetContext) ? SheetTextInput : NativeTextInput;
  return (
    <Input
      aria-label={label}
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.mutedForeground}
      cursorColor={colors.primary}
      className={mergeClassNames(
        getTextClassName({ variant }),
        'min-w-0 p-0',
        className,
      )}
      {...props}
    />
  );
}
