import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import type { PersonForm } from '@/domain/family/person-form';
import { FormTextField } from '../../ui/FormTextField';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Text } from '../../ui/Text';
import { LifeDateFields } from './LifeDateFields';
import { PortraitField } from './PortraitField';

const GENDER_OPTIONS = [
  { value: 'female', label: 'Female' },
  { value: 'male', label: 'Male' },
  { value: null, label: 'Not set' },
] as const;

interface PersonFieldsProps {
  isSelf: boolean;
  /** False while users add themselves. */
  hasDeathFields: boolean;
}

export function PersonFields({
  isSelf,
  hasDeathFields,
}: PersonFieldsProps): ReactNode {
  const { field: gender } = useController<PersonForm, 'gender'>({
    name: 'gender',
  });
  return (
    <>
      <View className="flex-row gap-4">
        <PortraitField />
        <View className="flex-1">
          <FormTextField<PersonForm>
            name="name"
            label="Name"
            placeholder={isSelf ? 'Your full name' : 'Their full name'}
            autoCapitalize="words"
            autoCorrect={false}
          />
        </View>
      </View>
      <FormTextField<PersonForm>
        name="listLabel"
        label="Label in lists"
        placeholder={isSelf ? 'Optional' : 'Optional, such as Nana'}
      />
      <LifeDateFields hasDeathFields={hasDeathFields} />
      <View className="gap-2">
        <Text variant="label" className="px-4">
          Gender
        </Text>
        <SegmentedControl
          label="Gender"
          options={GENDER_OPTIONS}
          value={gender.value}
          onChange={gender.onChange}
        />
        <Text variant="secondary" className="px-4 text-[13px] leading-[18px]">
          Only used to say “grandmother” rather than “grandparent”.
        </Text>
      </View>
    </>
  );
}
