import type { LucideIcon } from 'lucide-react-native';
import Cake from 'lucide-react-native/icons/cake';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import EqualApproximately from 'lucide-react-native/icons/equal-approximately';
import Flower from 'lucide-react-native/icons/flower-2';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import {
  EMPTY_LIFE_DATE,
  isLifeDateEmpty,
  type LifeDate,
  type PersonForm,
} from '@/domain/family/person-form';
import { DateField, PRECISION_OPTIONS } from '../../ui/DateField';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { SwitchRow } from '../../ui/SwitchRow';

export function LifeDateFields(): ReactNode {
  const birth = useController<PersonForm, 'birth'>({ name: 'birth' });
  const death = useController<PersonForm, 'death'>({ name: 'death' });
  return (
    <>
      <ListGroup>
        <LifeDateRows
          label="Born"
          noun="birth"
          icon={Cake}
          value={birth.field.value}
          onChange={birth.field.onChange}
          errorMessage={birth.fieldState.error?.message}
        />
        {!death.field.value && (
          <ListRow
            icon={Flower}
            title="Add a date of death"
            tone="action"
            onPress={() => death.field.onChange(EMPTY_LIFE_DATE)}
          />
        )}
      </ListGroup>
      {death.field.value && (
        <ListGroup>
          <LifeDateRows
            label="Died"
            noun="death"
            icon={Flower}
            value={death.field.value}
            onChange={death.field.onChange}
            errorMessage={death.fieldState.error?.message}
          />
          <ListRow
            icon={CalendarX}
            title="Remove the date of death"
            tone="action"
            onPress={() => death.field.onChange(null)}
          />
        </ListGroup>
      )}
    </>
  );
}

interface LifeDateRowsProps {
  label: string;
  noun: string;
  icon: LucideIcon;
  value: LifeDate;
  onChange: (value: LifeDate) => void;
  errorMessage: string | undefined;
}

function LifeDateRows({
  noun,
  value,
  onChange,
  ...fieldProps
}: LifeDateRowsProps): ReactNode {
  return (
    <>
      <View className="p-3">
        <SegmentedControl
          label={`How exactly do you know the date of ${noun}?`}
          options={PRECISION_OPTIONS}
          value={value.precision}
          onChange={precision => onChange({ ...value, precision })}
        />
      </View>
      <DateField
        {...fieldProps}
        precision={value.precision}
        value={value.input}
        onChange={input => onChange({ ...value, input })}
      />
      {!isLifeDateEmpty(value) && (
        <SwitchRow
          icon={EqualApproximately}
          title={`The date of ${noun} is a guess`}
          isOn={value.isApproximate}
          onChange={isApproximate => onChange({ ...value, isApproximate })}
        />
      )}
    </>
  );
}
