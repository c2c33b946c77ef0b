import { zodResolver } from '@hookform/resolvers/zod';
import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactNode } from 'react';
import { Controller, useController, useForm } from 'react-hook-form';
import { EMPTY_DATE_INPUT, toDateInput } from '@/domain/date-input';
import { dateRangeFormSchema } from '@/domain/moment-selection/date-range-form';
import type { DateRangeScope } from '@/domain/moment-selection/scope';
import { Button } from '../ui/Button';
import { DateField } from '../ui/DateField';
import { ListGroup } from '../ui/ListGroup';
import { PrecisionRow } from '../ui/PrecisionRow';

const DATE_FIELDS = [
  { name: 'start', label: 'From' },
  { name: 'end', label: 'To' },
] as const;

interface DateRangeFormProps {
  range: DateRangeScope | undefined;
  onSubmit: (range: DateRangeScope) => void;
}

export function DateRangeForm({
  range,
  onSubmit,
}: DateRangeFormProps): ReactNode {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(dateRangeFormSchema),
    defaultValues: range
      ? {
          precision: range.precision,
          start: toDateInput(range.startDate, range.precision),
          end: toDateInput(range.endDate, range.precision),
        }
      : {
          precision: 'year' as const,
          start: EMPTY_DATE_INPUT,
          end: EMPTY_DATE_INPUT,
        },
  });
  const { field: precision } = useController({ control, name: 'precision' });

  return (
    <>
      <ListGroup>
        <PrecisionRow
          label="How exact are the dates?"
          value={precision.value}
          onChange={precision.onChange}
        />
        {DATE_FIELDS.map(({ name, label }) => (
          <Controller
            key={name}
            control={control}
            name={name}
            render={({ field, fieldState }) => (
              <DateField
                label={label}
                icon={Calendar}
                precision={precision.value}
                inputRef={field.ref}
                value={field.value}
                onChange={field.onChange}
                errorMessage={fieldState.error?.message}
              />
            )}
          />
        ))}
      </ListGroup>
      <Button
        label="Use these dates"
        onPress={() => void handleSubmit(values => onSubmit(values))()}
      />
    </>
  );
}
