import { unionBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Person } from '@/domain/person';
import { usePeople } from '@/hooks/family/use-people';
import { Text } from '../ui/Text';
import { PersonAvatar } from './PersonAvatar';

const MAX_AVATAR_COUNT = 3;

interface AvatarStackProps {
  personIds: string[];
  /** Where to find those of `personIds` who have no record yet. */
  unsavedPeople?: Person[];
}

/** Small overlapping avatars, for a card's surface. It keeps its height while they load. */
export function AvatarStack({
  personIds,
  unsavedPeople = [],
}: AvatarStackProps): ReactNode {
  const savedPeople = usePeople(personIds);
  const people =
    savedPeople &&
    unionBy(
      savedPeople,
      unsavedPeople
        .filter(({ id }) => personIds.includes(id))
        .map(person => ({ person, portrait: undefined })),
      ({ person }) => person.id,
    );
  if (people?.length === 0) return null;
  const extraCount = (people?.length ?? 0) - MAX_AVATAR_COUNT;
  return (
    <View
      aria-hidden
      testID="avatar-stack"
      className="ml-auto h-[30px] flex-row items-center pl-2"
    >
      {people?.slice(0, MAX_AVATAR_COUNT).map(({ person, portrait }) => (
        <View key={person.id} className="-ml-2 rounded-full bg-card p-0.5">
          <PersonAvatar person={person} portrait={portrait} size={26} />
        </View>
      ))}
      {extraCount > 0 && (
        <Text
          variant="secondary"
          maxFontSizeMultiplier={1.3}
          className="pl-0.5 text-[13px] leading-[18px]"
        >
          +{extraCount}
        </Text>
      )}
    </View>
  );
}
