import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode } from 'react';
import type { RefCallBack } from 'react-hook-form';
import { Pressable, View } from 'react-native';
import type { DateInput } from '@/domain/date-input';
import { MONTH_NAMES, type DatePrecision } from '@/domain/dates';
import { mergeClassNames } from './class-names';
import { FieldError } from './FieldError';
import { IconTile } from './IconTile';
import { ListRowLayout } from './ListRow';
import { MonthSheet } from './MonthSheet';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

const YEAR_LENGTH = 4;

interface DateFieldProps {
  /** Its inputs are labelled "<label> day", "<label> month" and "<label> year". */
  label: string;
  icon: LucideIcon;
  precision: DatePrecision;
  value: DateInput;
  onChange: (value: DateInput) => void;
  errorMessage?: string;
  /** A form field's `ref`. It gets the year, or the day once the year is complete. */
  inputRef?: RefCallBack;
  /** Focuses the first typed part when the row appears. */
  autoFocus?: boolean;
}

/** A ListGroup row for a date. The year is typed, never scrolled to. */
export function DateField({
  label,
  icon,
  precision,
  value,
  onChange,
  errorMessage,
  inputRef,
  autoFocus = false,
}: DateFieldProps): ReactNode {
  const isDayNext = precision === 'day' && value.year.length === YEAR_LENGTH;
  return (
    <View>
      <ListRowLayout leading={<IconTile icon={icon} />}>
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1 py-1.5">
          <Text>{label}</Text>
          <View className="flex-row gap-1.5">
            {precision === 'day' && (
              <NumberInput
                ref={isDayNext ? inputRef : undefined}
                label={`${label} day`}
                placeholder="Day"
                autoFocus={autoFocus}
                maxLength={2}
                value={value.day}
                onChangeText={day => onChange({ ...value, day })}
                className="w-[50px]"
              />
            )}
            {precision !== 'year' && (
              <MonthButton
                label={`${label} month`}
                month={value.month}
                onChange={month => onChange({ ...value, month })}
              />
            )}
            <NumberInput
              ref={isDayNext ? undefined : inputRef}
              label={`${label} year`}
              placeholder="Year"
              autoFocus={autoFocus && precision !== 'day'}
              maxLength={YEAR_LENGTH}
              value={value.year}
              onChangeText={year => onChange({ ...value, year })}
              className="w-[68px]"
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

function NumberInput({ className, ...props }: TextInputProps): ReactNode {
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
        className="min-h-11 justify-center rounded-xl border border-control bg-background px-3 active:opacity-60"
      >
        <Text
          maxFontSizeMultiplier={1.3}
          className={monthName ? 'font-sans-semibold' : 'text-muted-foreground'}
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
