import Calendar from 'lucide-react-native/icons/calendar';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import EqualApproximately from 'lucide-react-native/icons/equal-approximately';
import { useState, type ReactNode } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { EMPTY_DATE_INPUT } from '@/domain/date-input';
import type { DatePrecision } from '@/domain/dates';
import type { MomentForm } from '@/domain/moment-form';
import { useSubjectName } from '@/hooks/family/use-people';
import { DateField } from '../ui/DateField';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { PrecisionRow } from '../ui/PrecisionRow';
import { SwitchRow } from '../ui/SwitchRow';
import { AgeFields } from './AgeFields';

/** `deps` revalidates the later fields, so that an error leaves as soon as it is put right. */
export function DateFields(): ReactNode {
  const { field: precision } = useController<MomentForm, 'precision'>({
    name: 'precision',
    rules: { deps: ['startDate', 'endDate'] },
  });
  const [isAgeChosen, setIsAgeChosen] = useState(false);
  const isByAge = isAgeChosen && precision.value === 'year';
  const ageLabel = useSubjectName() === null ? 'My age' : 'Their age';

  return (
    <ListGroup>
      <PrecisionRow
        extraOption={{ value: 'age' as const, label: ageLabel }}
        value={isByAge ? 'age' : precision.value}
        onChange={value => {
          setIsAgeChosen(value === 'age');
          precision.onChange(value === 'age' ? 'year' : value);
        }}
      />
      {isByAge ? <AgeFields /> : <StartDateRow precision={precision.value} />}
      <GuessRow />
      <EndDateRows precision={precision.value} />
    </ListGroup>
  );
}

function StartDateRow({ precision }: { precision: DatePrecision }): ReactNode {
  const { setValue } = useFormContext<MomentForm>();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController<MomentForm, 'startDate'>({
    name: 'startDate',
    rules: { deps: 'endDate' },
  });
  const { field: isSeasonal } = useController<MomentForm, 'isSeasonal'>({
    name: 'isSeasonal',
  });
  const endDate = useWatch<MomentForm, 'endDate'>({ name: 'endDate' });
  return (
    <DateField
      inputRef={ref}
      label={endDate ? 'From' : 'When'}
      icon={Calendar}
      precision={precision}
      value={value}
      seasons={{
        choices: 'both',
        isSeasonal: isSeasonal.value,
        onChange: isSeasonal.onChange,
      }}
      errorMessage={fieldState.error?.message}
      onChange={startDate => {
        setValue('isDateFromPhoto', false);
        onChange(startDate);
      }}
    />
  );
}

/** A range that starts in a season ends in one. */
function EndDateRows({ precision }: { precision: DatePrecision }): ReactNode {
  const isSeasonal = useWatch<MomentForm, 'isSeasonal'>({ name: 'isSeasonal' });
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
        seasons={{ choices: isSeasonal ? 'seasons' : 'months', isSeasonal }}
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

function GuessRow(): ReactNode {
  const { field } = useController<MomentForm, 'isApproximate'>({
    name: 'isApproximate',
  });
  return (
    <SwitchRow
      icon={EqualApproximately}
      title="It’s a guess"
      isOn={field.value}
      onChange={field.onChange}
    />
  );
}
