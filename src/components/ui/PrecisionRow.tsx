import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { DatePrecision } from '@/domain/dates';
import { PRECISION_OPTIONS } from './DateField';
import { SegmentedControl } from './SegmentedControl';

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
    <View className="p-3">
      <SegmentedControl label={label} options={PRECISION_OPTIONS} {...props} />
    </View>
  );
}
