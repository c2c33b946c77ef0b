import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getShortName } from '@/domain/family/person-text';
import { useOpenPerson } from '@/hooks/family/use-open-person';
import { usePeople } from '@/hooks/family/use-people';
import { Chip } from '../ui/Chip';
import { PersonAvatar } from './PersonAvatar';

/** Who was there. Each chip opens that person in the Family tab. */
export function PersonChips({ personIds }: { personIds: string[] }): ReactNode {
  const people = usePeople(personIds) ?? [];
  const openPerson = useOpenPerson();
  if (people.length === 0) return null;
  return (
    <View className="-my-1 flex-row flex-wrap gap-x-2">
      {people.map(({ person, portrait }) => (
        <Chip
          key={person.id}
          label={getShortName(person)}
          onPress={() => openPerson(person.id)}
          leading={
            <View className="-ml-2.5">
              <PersonAvatar person={person} portrait={portrait} size={26} />
            </View>
          }
        />
      ))}
    </View>
  );
}
