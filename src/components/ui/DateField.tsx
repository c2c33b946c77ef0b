import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode } from 'react';
import type { RefCallBack } from 'react-hook-form';
import { Pressable, View } from 'react-native';
import type { DateInput } from '@/domain/date-input';
import { MONTH_NAMES, type DatePrecision } from '@/domain/dates';
import { getSeasonName } from '@/domain/seasons';
import { FieldError } from './FieldError';
import { IconTile } from './IconTile';
import { ListRowLayout } from './ListRow';
import { MonthSheet, type MonthChoices } from './MonthSheet';
import { NumberInput } from './NumberInput';
import { Text } from './Text';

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
  /** Without it, only months are offered. */
  seasons?: SeasonOptions;
}

interface SeasonOptions {
  choices: MonthChoices;
  /** Whether `value.month` stands for its season. */
  isSeasonal: boolean;
  onChange?: (isSeasonal: boolean) => void;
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
  seasons,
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
                seasons={precision === 'month' ? seasons : undefined}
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

function MonthButton({
  label,
  month,
  seasons,
  onChange,
}: {
  label: string;
  month: number | null;
  seasons: SeasonOptions | undefined;
  onChange: (month: number) => void;
}): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const monthName = month === null ? undefined : MONTH_NAMES[month - 1];
  const seasonName =
    month !== null && seasons?.isSeasonal ? getSeasonName(month) : undefined;
  const name = seasonName ?? monthName;
  return (
    <>
      <Pressable
        role="button"
        aria-label={name ? `${label}, ${name}` : label}
        onPress={() => setIsSheetOpen(true)}
        className="min-h-11 justify-center rounded-xl border border-control bg-background px-3 active:opacity-60"
      >
        <Text
          maxFontSizeMultiplier={1.3}
          className={name ? 'font-sans-semibold' : 'text-muted-foreground'}
        >
          {seasonName ?? monthName?.slice(0, 3) ?? 'Month'}
        </Text>
      </Pressable>
      <MonthSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        choices={seasons?.choices ?? 'months'}
        selectedName={name}
        onSelect={(selectedMonth, isSeasonal) => {
          seasons?.onChange?.(isSeasonal);
          onChange(selectedMonth);
        }}
      />
    </>
  );
}
