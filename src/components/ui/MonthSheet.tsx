import type { ReactNode } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { MONTH_NAMES } from '@/domain/dates';
import { mergeClassNames } from './class-names';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface MonthSheetProps {
  isOpen: boolean;
  onClose: () => void;
  month: number | null;
  onSelect: (month: number) => void;
}

export function MonthSheet({
  isOpen,
  onClose,
  month,
  onSelect,
}: MonthSheetProps): ReactNode {
  const hasLargeText = useWindowDimensions().fontScale > 1;
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Which month?">
      <View
        role="radiogroup"
        aria-label="Month"
        className="flex-row flex-wrap gap-2"
      >
        {MONTH_NAMES.map((name, index) => {
          const isSelected = month === index + 1;
          return (
            <Pressable
              key={name}
              role="radio"
              aria-label={name}
              aria-checked={isSelected}
              onPress={() => {
                onSelect(index + 1);
                onClose();
              }}
              className={mergeClassNames(
                'min-h-[52px] min-w-[30%] grow basis-0 items-center justify-center rounded-field border border-border bg-card px-1 active:opacity-60',
                hasLargeText && 'min-w-[45%]',
                isSelected && 'border-primary bg-primary',
              )}
            >
              <Text
                maxFontSizeMultiplier={1.6}
                className={mergeClassNames(
                  'font-sans-medium text-[15px] leading-[21px]',
                  isSelected && 'text-primary-foreground',
                )}
              >
                {name}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </Sheet>
  );
}
