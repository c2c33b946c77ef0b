import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { DatePrecision } from '@/domain/dates';
import { SegmentedControl } from './SegmentedControl';
import { Text } from './Text';

const PRECISION_OPTIONS = [
  { value: 'day', label: 'Day' },
  { value: 'month', label: 'Month' },
  { value: 'year', label: 'Year' },
] as const;

interface PrecisionRowProps<Extra> {
  label?: string;
  /** A further way to give the date, offered last. */
  extraOption?: { value: Extra; label: string };
  value: DatePrecision | NoInfer<Extra>;
  onChange: (value: DatePrecision | NoInfer<Extra>) => void;
}

/** A ListGroup row that sets the precision of the DateFields below it. */
export function PrecisionRow<Extra = never>({
  label = 'How exactly do you know the date?',
  extraOption,
  ...props
}: PrecisionRowProps<Extra>): ReactNode {
  return (
    <View className="gap-2 p-3">
      <Text aria-hidden variant="secondary" className="px-1">
        {label}
      </Text>
      <SegmentedControl<DatePrecision | Extra>
        label={label}
        options={
          extraOption ? [...PRECISION_OPTIONS, extraOption] : PRECISION_OPTIONS
        }
        {...props}
      />
    </View>
  );
}
