import type { LucideIcon } from 'lucide-react-native';
import Cake from 'lucide-react-native/icons/cake';
import Calendar from 'lucide-react-native/icons/calendar';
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
import { PrecisionRow } from '../../ui/PrecisionRow';
import { SwitchRow } from '../../ui/SwitchRow';

export function BirthFields(): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController<PersonForm, 'birth'>({ name: 'birth' });
  return (
    <ListGroup>
      <LifeDateRows
        label="Born"
        noun="birth"
        icon={Cake}
        inputRef={ref}
        value={value}
        onChange={onChange}
        errorMessage={fieldState.error?.message}
      />
    </ListGroup>
  );
}

/** Users are not asked whether they have died, but can correct a record that says so. */
export function DeathFields({ isUser }: { isUser: boolean }): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController<PersonForm, 'death'>({ name: 'death' });
  if (isUser && !value) return null;
  return (
    <ListGroup
      footer={value ? 'Leave the date empty if you don’t know it.' : undefined}
    >
      <SwitchRow
        icon={Flower}
        title="They have died"
        isOn={value !== null}
        onChange={isOn => onChange(isOn ? EMPTY_LIFE_DATE : null)}
      />
      {value && (
        <LifeDateRows
          label="Died"
          noun="death"
          icon={Calendar}
          inputRef={ref}
          value={value}
          onChange={onChange}
          errorMessage={fieldState.error?.message}
        />
      )}
    </ListGroup>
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
