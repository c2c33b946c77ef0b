import type { LucideIcon } from 'lucide-react-native';
import Cake from 'lucide-react-native/icons/cake';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import EqualApproximately from 'lucide-react-native/icons/equal-approximately';
import Flower from 'lucide-react-native/icons/flower-2';
import type { ReactNode } from 'react';
import { useController, type RefCallBack } from 'react-hook-form';
import {
  EMPTY_LIFE_DATE,
  isLifeDateEmpty,
  type LifeDate,
  type PersonForm,
} from '@/domain/family/person-form';
import { DateField } from '../../ui/DateField';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { PrecisionRow } from '../../ui/PrecisionRow';
import { SwitchRow } from '../../ui/SwitchRow';

export function LifeDateFields({
  hasDeathFields,
}: {
  hasDeathFields: boolean;
}): ReactNode {
  const {
    field: { ref: birthRef, ...birth },
    fieldState: birthState,
  } = useController<PersonForm, 'birth'>({ name: 'birth' });
  const {
    field: { ref: deathRef, ...death },
    fieldState: deathState,
  } = useController<PersonForm, 'death'>({ name: 'death' });
  return (
    <>
      <ListGroup>
        <LifeDateRows
          label="Born"
          noun="birth"
          icon={Cake}
          inputRef={birthRef}
          value={birth.value}
          onChange={birth.onChange}
          errorMessage={birthState.error?.message}
        />
        {hasDeathFields && !death.value && (
          <ListRow
            icon={Flower}
            title="Add a date of death"
            tone="action"
            onPress={() => death.onChange(EMPTY_LIFE_DATE)}
          />
        )}
      </ListGroup>
      {death.value && (
        <ListGroup>
          <LifeDateRows
            label="Died"
            noun="death"
            icon={Flower}
            inputRef={deathRef}
            value={death.value}
            onChange={death.onChange}
            errorMessage={deathState.error?.message}
          />
          <ListRow
            icon={CalendarX}
            title="Remove the date of death"
            tone="action"
            onPress={() => death.onChange(null)}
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
  inputRef: RefCallBack;
}

function LifeDateRows({
  noun,
  value,
  onChange,
  ...fieldProps
}: LifeDateRowsProps): ReactNode {
  return (
    <>
      <PrecisionRow
        label={`How exactly do you know the date of ${noun}?`}
        value={value.precision}
        onChange={precision => onChange({ ...value, precision })}
      />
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
