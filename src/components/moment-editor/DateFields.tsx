import Calendar from 'lucide-react-native/icons/calendar';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import EqualApproximately from 'lucide-react-native/icons/equal-approximately';
import { useState, type ReactNode } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { EMPTY_DATE_INPUT } from '@/domain/date-input';
import type { DatePrecision } from '@/domain/dates';
import type { MomentForm } from '@/domain/moment-form';
import { DateField } from '../ui/DateField';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { PrecisionRow } from '../ui/PrecisionRow';
import { SwitchRow } from '../ui/SwitchRow';

/** `deps` revalidates the later fields, so that an error leaves as soon as it is put right. */
export function DateFields(): ReactNode {
  const { setValue } = useFormContext<MomentForm>();
  const { field: precision } = useController<MomentForm, 'precision'>({
    name: 'precision',
    rules: { deps: ['startDate', 'endDate'] },
  });
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController<MomentForm, 'startDate'>({
    name: 'startDate',
    rules: { deps: 'endDate' },
  });
  const endDate = useWatch<MomentForm, 'endDate'>({ name: 'endDate' });

  return (
    <ListGroup>
      <PrecisionRow value={precision.value} onChange={precision.onChange} />
      <DateField
        inputRef={ref}
        label={endDate ? 'From' : 'When'}
        icon={Calendar}
        precision={precision.value}
        value={value}
        errorMessage={fieldState.error?.message}
        onChange={startDate => {
          setValue('isDateFromPhoto', false);
          onChange(startDate);
        }}
      />
      <EndDateRows precision={precision.value} />
      <ApproximateRow />
    </ListGroup>
  );
}

function EndDateRows({ precision }: { precision: DatePrecision }): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController<MomentForm, 'endDate'>({ name: 'endDate' });
  const [isJustAdded, setIsJustAdded] = useState(false);
  if (!value) {
    return (
      <ListRow
        icon={CalendarRange}
        title="Add an end date"
        tone="action"
        onPress={() => {
          setIsJustAdded(true);
          onChange(EMPTY_DATE_INPUT);
        }}
      />
    );
  }
  return (
    <>
      <DateField
        inputRef={ref}
        autoFocus={isJustAdded}
        label="Until"
        icon={CalendarRange}
        precision={precision}
        value={value}
        errorMessage={fieldState.error?.message}
        onChange={onChange}
      />
      <ListRow
        icon={CalendarX}
        title="Remove the end date"
        tone="action"
        onPress={() => onChange(null)}
      />
    </>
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
