import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatKinship } from '@/domain/family/people-list';
import { formatOtherNames } from '@/domain/family/person-text';
import type { Person } from '@/domain/person';
import { joinDetails } from '@/domain/text';
import type { FamilyDetails } from '@/hooks/family/use-family';
import { useIsShortWindow } from '@/hooks/use-is-short-window';
import { Text } from '../../ui/Text';
import { FittedName } from '../FittedName';
import { PersonAvatar } from '../PersonAvatar';

const SCREEN_PADDING = 20;

export function PortraitHeading({
  family,
  person,
}: {
  family: FamilyDetails;
  person: Person;
}): ReactNode {
  const avatarSize = useIsShortWindow() ? 96 : 128;
  const details = joinDetails([
    formatOtherNames(person),
    formatKinship(family, person),
  ]);
  return (
    <View className="-mt-2 items-center gap-0.5">
      <PersonAvatar
        person={person}
        portrait={family.portraits[person.id]}
        size={avatarSize}
      />
      <FittedName
        name={person.name}
        maxFontSize={30}
        reservedWidth={2 * SCREEN_PADDING}
        className="mt-2 text-center"
      />
      {details !== '' && (
        <Text className="text-center text-muted-foreground">{details}</Text>
      )}
    </View>
  );
}
