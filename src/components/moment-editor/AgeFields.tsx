import Baby from 'lucide-react-native/icons/baby';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { View } from 'react-native';
import { getDateInputAtAge } from '@/domain/date-input';
import { getYear } from '@/domain/dates';
import type { MomentForm } from '@/domain/moment-form';
import { useSelf, useSubjectName } from '@/hooks/family/use-people';
import { FieldError } from '../ui/FieldError';
import { IconTile } from '../ui/IconTile';
import { ListRowLayout } from '../ui/ListRow';
import { NumberInput } from '../ui/NumberInput';
import { Text } from '../ui/Text';

/** Sets the moment's year from an age. It asks for the year of birth when the tree has none. */
export function AgeFields(): ReactNode {
  const { setValue } = useFormContext<MomentForm>();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController<MomentForm, 'startDate'>({
    name: 'startDate',
    rules: { deps: 'endDate' },
  });
  const birth = useSelf()?.birth;
  const subject = useSubjectName() ?? 'I';
  const [typed, setTyped] = useState({ birthYear: '', age: '' });

  function updateYear(values: typeof typed): void {
    setTyped(values);
    const birthYear = birth ? String(getYear(birth.date)) : values.birthYear;
    setValue('isDateFromPhoto', false);
    setValue('isApproximate', true);
    onChange(getDateInputAtAge(birthYear, values.age));
  }

  return (
    <>
      {!birth && (
        <ListRowLayout leading={<IconTile icon={Baby} />}>
          <Text className="flex-1">{subject} was born in</Text>
          <NumberInput
            label="Year of birth"
            placeholder="Year"
            maxLength={4}
            value={typed.birthYear}
            onChangeText={birthYear => updateYear({ ...typed, birthYear })}
            className="my-1.5 w-[68px]"
          />
        </ListRowLayout>
      )}
      <ListRowLayout leading={<IconTile icon={Calendar} />}>
        <Text className="flex-1">
          {subject} was
          {value.year !== '' && (
            <Text variant="secondary"> · about {value.year}</Text>
          )}
        </Text>
        <NumberInput
          ref={ref}
          label="Age"
          placeholder="Age"
          maxLength={3}
          value={typed.age}
          onChangeText={age => updateYear({ ...typed, age })}
          className="my-1.5 w-[68px]"
        />
      </ListRowLayout>
      {fieldState.error && (
        <View className="pb-3 pl-[58px] pr-4">
          <FieldError
            message={
              birth
                ? 'Type the age in years, such as 6.'
                : 'Type the year of birth in full, and the age in years.'
            }
          />
        </View>
      )}
    </>
  );
}
