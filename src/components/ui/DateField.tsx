import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { DateInput } from '@/domain/date-input';
import { MONTH_NAMES, type DatePrecision } from '@/domain/dates';
import { mergeClassNames } from './class-names';
import { FieldError } from './FieldError';
import { IconTile } from './IconTile';
import { ListRowLayout } from './ListRow';
import { MonthSheet } from './MonthSheet';
import { Text } from './Text';
import { TextInput } from './TextInput';

export const PRECISION_OPTIONS = [
  { value: 'day', label: 'Day' },
  { value: 'month', label: 'Month' },
  { value: 'year', label: 'Year' },
] as const;

const PART_CLASS_NAME =
  'min-h-11 rounded-xl bg-secondary text-center font-sans-semibold';

interface DateFieldProps {
  /** Its inputs are labelled "<label> day", "<label> month" and "<label> year". */
  label: string;
  icon: LucideIcon;
  precision: DatePrecision;
  value: DateInput;
  onChange: (value: DateInput) => void;
  errorMessage?: string;
}

/** A ListGroup row for a date. The year is typed, never scrolled to. */
export function DateField({
  label,
  icon,
  precision,
  value,
  onChange,
  errorMessage,
}: DateFieldProps): ReactNode {
  return (
    <View>
      <ListRowLayout leading={<IconTile icon={icon} />}>
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1 py-1.5">
          <Text>{label}</Text>
          <View className="flex-row gap-1.5">
            {precision === 'day' && (
              <TextInput
                label={`${label} day`}
                placeholder="Day"
                inputMode="numeric"
                maxLength={2}
                maxFontSizeMultiplier={1.3}
                selectTextOnFocus
                value={value.day}
                onChangeText={day => onChange({ ...value, day })}
                className={mergeClassNames(PART_CLASS_NAME, 'w-[50px]')}
              />
            )}
            {precision !== 'year' && (
              <MonthButton
                label={`${label} month`}
                month={value.month}
                onChange={month => onChange({ ...value, month })}
              />
            )}
            <TextInput
              label={`${label} year`}
              placeholder="Year"
              inputMode="numeric"
              maxLength={4}
              maxFontSizeMultiplier={1.3}
              selectTextOnFocus
              value={value.year}
              onChangeText={year => onChange({ ...value, year })}
              className={mergeClassNames(PART_CLASS_NAME, 'w-[68px]')}
            />
          </View>
        </View>
      </ListRowLayout>
      {errorMessage !== undefined && (
        <View className="pb-3 pl-[58px] pr-4">
          <FieldError message={errorMessage} />
        </View>
      )}
    </View>
  );
}

function MonthButton({
  label,
  month,
  onChange,
}: {
  label: string;
  month: number | null;
  onChange: (month: number) => void;
}): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const monthName = month === null ? undefined : MONTH_NAMES[month - 1];
  return (
    <>
      <Pressable
        role="button"
        aria-label={monthName ? `${label}, ${monthName}` : label}
        onPress={() => setIsSheetOpen(true)}
        className="min-h-11 justify-center rounded-xl bg-secondary px-3 active:opacity-60"
      >
        <Text
          maxFontSizeMultiplier={1.3}
          className={mergeClassNames(
            'font-sans-semibold',
            !monthName && 'text-muted-foreground',
          )}
        >
          {monthName?.slice(0, 3) ?? 'Month'}
        </Text>
      </Pressable>
      <MonthSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        month={month}
        onSelect={onChange}
      />
    </>
  );
}
