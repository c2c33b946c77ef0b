import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { describeRelative } from '@/domain/family/people-list';
import type { Person } from '@/domain/person';
import type { FamilyDetails } from '@/hooks/family/use-family';
import { Button } from '../../ui/Button';
import { mergeClassNames } from '../../ui/class-names';
import { Text } from '../../ui/Text';
import { FittedName } from '../FittedName';
import { PersonAvatar } from '../PersonAvatar';

/** The sheet's padding, and the gap after the avatar. */
const PADDING_WIDTH = 56;
/** With the gap before it. */
const EDIT_BUTTON_WIDTH = 100;
const MIN_REGULAR_WIDTH = 360;

interface PersonHeadingProps {
  family: FamilyDetails;
  person: Person;
  onEdit: () => void;
}

export function PersonHeading({
  family,
  person,
  onEdit,
}: PersonHeadingProps): ReactNode {
  const details = describeRelative(family, person).join('\n');
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_REGULAR_WIDTH;
  const avatarSize = isNarrow ? 56 : 76;
  const editButton = (
    <Button
      icon={Pencil}
      label="Edit"
      accessibilityLabel={`Edit ${person.name}`}
      variant="outline"
      size="compact"
      className="gap-1.5 px-3"
      onPress={onEdit}
    />
  );
  const reservedWidth =
    PADDING_WIDTH + avatarSize + (isNarrow ? 0 : EDIT_BUTTON_WIDTH);
  return (
    <View
      className={mergeClassNames('flex-row gap-4', !isNarrow && 'items-center')}
    >
      <PersonAvatar
        person={person}
        portrait={family.portraits[person.id]}
        size={avatarSize}
      />
      <View className="flex-1 items-start gap-0.5">
        <FittedName
          name={person.name}
          maxFontSize={24}
          reservedWidth={reservedWidth}
        />
        {details !== '' && <Text variant="secondary">{details}</Text>}
        {Boolean(person.listLabel) && (
          <View className="mt-1 max-w-full rounded-xl bg-accent px-2.5 py-0.5">
            <Text className="font-sans-semibold text-[13px] leading-[19px] text-accent-foreground">
              {person.listLabel}
            </Text>
          </View>
        )}
        {isNarrow && <View className="pt-1.5">{editButton}</View>}
      </View>
      {!isNarrow && editButton}
    </View>
  );
}
