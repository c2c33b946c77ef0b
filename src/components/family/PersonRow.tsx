import type { ReactNode } from 'react';
import {
  formatEntryDetails,
  type PersonEntry,
} from '@/domain/family/people-list';
import type { Portraits } from '@/lib/family/read-portraits';
import { ListRow } from '../ui/ListRow';
import { PersonAvatar } from './PersonAvatar';

interface PersonRowProps {
  entry: PersonEntry;
  portraits: Portraits;
  onOpen: (personId: string) => void;
}

export function PersonRow({
  entry,
  portraits,
  onOpen,
}: PersonRowProps): ReactNode {
  const { person } = entry;
  return (
    <ListRow
      title={person.name}
      subtitle={formatEntryDetails(entry)}
      leading={
        <PersonAvatar
          person={person}
          portrait={portraits[person.id]}
          size={40}
        />
      }
      onPress={() => onOpen(person.id)}
    />
  );
}
