import Calendar from 'lucide-react-native/icons/calendar';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import EqualApproximately from 'lucide-react-native/icons/equal-approximately';
import { useState, type ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { View } from 'react-native';
import { EMPTY_DATE_INPUT } from '@/domain/date-input';
import type { MomentForm } from '@/domain/moment-form';
import { DateField, PRECISION_OPTIONS } from '../ui/DateField';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SegmentedControl } from '../ui/SegmentedControl';
import { SwitchRow } from '../ui/SwitchRow';

export function DateFields(): ReactNode {
  const { setValue } = useFormContext<MomentForm>();
  const { field: precision } = useController<MomentForm, 'precision'>({
    name: 'precision',
  });
  const start = useController<MomentForm, 'startDate'>({ name: 'startDate' });
  const end = useController<MomentForm, 'endDate'>({ name: 'endDate' });

  return (
    <ListGroup>
      <View className="px-3 py-3">
        <SegmentedControl
          label="How exactly do you know the date?"
          options={PRECISION_OPTIONS}
          value={precision.value}
          onChange={value => {
            setValue('isDateSetByUser', true);
            precision.onChange(value);
          }}
        />
      </View>
      <DateField
        label={end.field.value ? 'From' : 'When'}
        icon={Calendar}
        precision={precision.value}
        value={start.field.value}
        errorMessage={start.fieldState.error?.message}
        onChange={value => {
          setValue('isDateSetByUser', true);
          start.field.onChange(value);
        }}
      />
      {end.field.value ? (
        <>
          <DateField
            label="Until"
            icon={CalendarRange}
            precision={precision.value}
            value={end.field.value}
            errorMessage={end.fieldState.error?.message}
            onChange={end.field.onChange}
          />
          <ListRow
            icon={CalendarX}
            title="Remove the end date"
            tone="action"
            onPress={() => end.field.onChange(null)}
          />
        </>
      ) : (
        <ListRow
          icon={CalendarRange}
          title="Add an end date"
          tone="action"
          onPress={() => end.field.onChange(EMPTY_DATE_INPUT)}
        />
      )}
      <ApproximateRow />
    </ListGroup>
  );
}

/** Only an imported date is approximate, so the row appears for those alone. */
function ApproximateRow(): ReactNode {
  const { field } = useController<MomentForm, 'isApproximate'>({
    name: 'isApproximate',
  });
  const [wasApproximate] = useState(field.value);
  if (!wasApproximate) return null;
  return (
    <SwitchRow
      icon={EqualApproximately}
      title="The date is approximate"
      isOn={field.value}
      onChange={field.onChange}
    />
  );
}
