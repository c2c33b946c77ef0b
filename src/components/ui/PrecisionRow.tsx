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

interface PrecisionRowProps {
  label?: string;
  value: DatePrecision;
  onChange: (precision: DatePrecision) => void;
}

/** A ListGroup row that sets the precision of the DateFields below it. */
export function PrecisionRow({
  label = 'How exactly do you know the date?',
  ...props
}: PrecisionRowProps): ReactNode {
  return (
    <View className="gap-2 p-3">
      <Text aria-hidden variant="secondary" className="px-1">
        {label}
      </Text>
      <SegmentedControl label={label} options={PRECISION_OPTIONS} {...props} />
    </View>
  );
}
