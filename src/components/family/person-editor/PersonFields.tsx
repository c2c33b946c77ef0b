import ChevronDown from 'lucide-react-native/icons/chevron-down';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { GENDER_LABELS } from '@/domain/family/person-text';
import type { PersonForm } from '@/domain/family/person-form';
import { FormTextField } from '../../ui/FormTextField';
import { Icon } from '../../ui/Icon';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Text } from '../../ui/Text';
import { BirthFields, DeathFields } from './LifeDateFields';
import { PortraitField } from './PortraitField';

const GENDER_OPTIONS = [
  { value: 'female', label: GENDER_LABELS.female },
  { value: 'male', label: GENDER_LABELS.male },
  { value: null, label: 'Not set' },
] as const;

const NAME_INPUT_PROPS = {
  autoCapitalize: 'words',
  autoCorrect: false,
} as const;

interface PersonFieldsProps {
  /** True when the person is the app's user. */
  isUser: boolean;
}

export function NameFields(): ReactNode {
  return (
    <View className="flex-row gap-4">
      <PortraitField />
      <View className="flex-1">
        <FormTextField<PersonForm>
          name="name"
          label="Name"
          placeholder="Full name"
          {...NAME_INPUT_PROPS}
        />
      </View>
    </View>
  );
}

/** Once open, the details stay open, so that none of their errors is hidden. */
export function DetailFields({
  isUser,
  isInitiallyOpen,
}: PersonFieldsProps & { isInitiallyOpen: boolean }): ReactNode {
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  return (
    <>
      <FormTextField<PersonForm>
        name="listLabel"
        label="Label in lists"
        placeholder={isUser ? 'Optional' : 'Optional, such as Nana'}
      />
      {isOpen ? (
        <MoreDetails isUser={isUser} />
      ) : (
        <ListGroup>
          <ListRow
            icon={NotebookPen}
            title="More details"
            subtitle="Dates, other names, a note"
            trailing={
              <Icon icon={ChevronDown} size={18} color="mutedForeground" />
            }
            onPress={() => setIsOpen(true)}
          />
        </ListGroup>
      )}
    </>
  );
}

function MoreDetails({ isUser }: PersonFieldsProps): ReactNode {
  return (
    <>
      <BirthFields />
      <FormTextField<PersonForm>
        name="birthPlace"
        label="Birthplace"
        placeholder="Optional"
        autoCapitalize="words"
      />
      <DeathFields isUser={isUser} />
      <GenderField />
      <FormTextField<PersonForm>
        name="shortName"
        label="Known as"
        placeholder="Optional, such as Dot"
        {...NAME_INPUT_PROPS}
      />
      <FormTextField<PersonForm>
        name="birthName"
        label="Name at birth"
        placeholder="If it was different"
        {...NAME_INPUT_PROPS}
      />
      <FormTextField<PersonForm>
        name="note"
        label="Note"
        placeholder={
          isUser ? 'A few words about you' : 'A few words about them'
        }
        variant="story"
        multiline
        scrollEnabled={false}
        textAlignVertical="top"
        className="min-h-28 leading-[25px]"
      />
      <Text
        variant="secondary"
        className="-mt-3 px-4 text-[13px] leading-[18px]"
      >
        A relative’s note goes into the storybook and family copies.
      </Text>
    </>
  );
}

function GenderField(): ReactNode {
  const { field } = useController<PersonForm, 'gender'>({ name: 'gender' });
  return (
    <View className="gap-2">
      <Text variant="label" className="px-4">
        Gender
      </Text>
      <SegmentedControl
        label="Gender"
        options={GENDER_OPTIONS}
        value={field.value}
        onChange={field.onChange}
      />
      <Text variant="secondary" className="px-4 text-[13px] leading-[18px]">
        Only used to say “grandmother” rather than “grandparent”.
      </Text>
    </View>
  );
}
