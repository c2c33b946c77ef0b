import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import type { PersonForm } from '@/domain/family/person-form';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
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
  const {
    field: { ref: nameRef, ...name },
    fieldState: nameState,
  } = useController<PersonForm, 'name'>({ name: 'name' });
  const {
    field: { ref: labelRef, ...label },
    fieldState: labelState,
  } = useController<PersonForm, 'listLabel'>({ name: 'listLabel' });
  const { field: gender } = useController<PersonForm, 'gender'>({
    name: 'gender',
  });
  return (
    <>
      <View className="flex-row gap-4">
        <PortraitField />
        <View className="flex-1">
          <TextField
            label="Name"
            placeholder={isSelf ? 'Your full name' : 'Their full name'}
            autoCapitalize="words"
            autoCorrect={false}
            ref={nameRef}
            value={name.value}
            onChangeText={name.onChange}
            errorMessage={nameState.error?.message}
          />
        </View>
      </View>
      <TextField
        label="Label in lists"
        placeholder={isSelf ? 'Optional' : 'Optional, such as Nana'}
        ref={labelRef}
        value={label.value}
        onChangeText={label.onChange}
        errorMessage={labelState.error?.message}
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
