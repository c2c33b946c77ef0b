import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { mergeClassNames } from './class-names';
import { Text } from './Text';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row rounded-field bg-secondary"
    >
      {options.map(option => (
        <Pressable
          key={option.label}
          role="radio"
          aria-label={option.label}
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          className="min-h-11 flex-auto p-[3px] active:opacity-60"
        >
          <View
            className={mergeClassNames(
              'grow items-center justify-center rounded-[11px] px-1.5 py-1',
              option.value === value && 'bg-card dark:bg-control',
            )}
          >
            <Text
              maxFontSizeMultiplier={1.3}
              className="text-center font-sans-semibold text-[14px] leading-[20px]"
            >
              {option.label}
            </Text>
          </View>
        </Pressable>
      ))}
    </View>
  );
}
