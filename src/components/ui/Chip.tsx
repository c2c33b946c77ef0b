import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { mergeClassNames } from './class-names';
import { Text } from './Text';

interface ChipProps {
  label: string;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  onPress: () => void;
  /** Leave it out for a chip that is a link and not a choice. */
  isSelected?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The pill is 36 high inside a touch target of 44. */
export function Chip({
  label,
  accessibilityLabel = label,
  onPress,
  isSelected,
  leading,
  trailing,
}: ChipProps): ReactNode {
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className="max-w-full py-1 active:opacity-60"
    >
      <View
        className={mergeClassNames(
          'min-h-9 min-w-11 flex-row items-center justify-center gap-2 rounded-full border border-border bg-card px-3.5 py-1',
          isSelected && 'border-foreground bg-foreground',
        )}
      >
        {leading}
        <Text
          numberOfLines={1}
          className={mergeClassNames(
            'shrink font-sans-medium text-[14px] leading-[20px]',
            isSelected && 'text-background',
          )}
        >
          {label}
        </Text>
        {trailing}
      </View>
    </Pressable>
  );
}
