import type { ReactNode } from 'react';
import { Pressable, type ViewStyle } from 'react-native';
import { mergeClassNames } from '../ui/class-names';

export interface ProviderButtonProps {
  onPress: () => void;
  height: number;
  isDisabled: boolean;
}

interface BrandedButtonProps extends ProviderButtonProps {
  label: string;
  style: ViewStyle;
  children: ReactNode;
}

/** A button whose colors and content follow another company's guidelines, not the theme. */
export function BrandedButton({
  onPress,
  height,
  isDisabled,
  label,
  style,
  children,
}: BrandedButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={mergeClassNames(
        'flex-row items-center justify-center rounded-full active:opacity-70',
        isDisabled && 'opacity-40',
      )}
      style={{ ...style, height }}
    >
      {children}
    </Pressable>
  );
}
