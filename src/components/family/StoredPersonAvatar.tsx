import type { ReactNode } from 'react';
import type { Person } from '@/domain/person';
import { usePeople } from '@/hooks/family/use-people';
import { PersonAvatar } from './PersonAvatar';

/** A PersonAvatar that reads the portrait itself, for a screen that shows few people. */
export function StoredPersonAvatar({
  person,
  size,
}: {
  person: Person;
  size: number;
}): ReactNode {
  const [entry] = usePeople([person.id]) ?? [];
  return (
    <PersonAvatar person={person} portrait={entry?.portrait} size={size} />
  );
}
