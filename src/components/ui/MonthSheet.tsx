import type { ReactNode } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { MONTH_NAMES } from '@/domain/dates';
import { SEASONS } from '@/domain/seasons';
import { mergeClassNames } from './class-names';
import { Sheet } from './Sheet';
import { Text } from './Text';

const MONTHS = MONTH_NAMES.map((name, index) => ({ name, month: index + 1 }));

const TITLES = {
  months: 'Which month?',
  seasons: 'Which season?',
  both: 'Which month or season?',
};

export type MonthChoices = keyof typeof TITLES;

interface MonthSheetProps {
  isOpen: boolean;
  onClose: () => void;
  choices: MonthChoices;
  selectedName: string | undefined;
  onSelect: (month: number, isSeasonal: boolean) => void;
}

export function MonthSheet({
  choices,
  selectedName,
  onSelect,
  ...sheetProps
}: MonthSheetProps): ReactNode {
  const hasLargeText = useWindowDimensions().fontScale > 1;

  function selectMonth(month: number, isSeasonal: boolean): void {
    onSelect(month, isSeasonal);
    sheetProps.onClose();
  }

  return (
    <Sheet {...sheetProps} title={TITLES[choices]}>
      {choices !== 'months' && (
        <ChoiceGrid
          label="Season"
          options={SEASONS}
          optionClassName={hasLargeText ? 'min-w-[45%]' : 'min-w-[20%]'}
          selectedName={selectedName}
          onSelect={month => selectMonth(month, true)}
        />
      )}
      {choices !== 'seasons' && (
        <ChoiceGrid
          label="Month"
          options={MONTHS}
          optionClassName={hasLargeText ? 'min-w-[45%]' : 'min-w-[30%]'}
          selectedName={selectedName}
          onSelect={month => selectMonth(month, false)}
        />
      )}
    </Sheet>
  );
}

interface ChoiceGridProps {
  label: string;
  options: readonly { name: string; month: number }[];
  optionClassName: string;
  selectedName: string | undefined;
  onSelect: (month: number) => void;
}

function ChoiceGrid({
  label,
  options,
  optionClassName,
  selectedName,
  onSelect,
}: ChoiceGridProps): ReactNode {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap gap-2"
    >
      {options.map(({ name, month }) => {
        const isSelected = name === selectedName;
        return (
          <Pressable
            key={name}
            role="radio"
            aria-label={name}
            aria-checked={isSelected}
            onPress={() => onSelect(month)}
            className={mergeClassNames(
              'min-h-[52px] grow basis-0 items-center justify-center rounded-field border border-border bg-card px-1 active:opacity-60',
              optionClassName,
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
  );
}
