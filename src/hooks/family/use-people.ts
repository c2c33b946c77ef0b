import { findSelf, listPeopleByIds } from '@/db/repositories/people';
import { PHOTO_TABLES } from '@/db/repositories/photos';
import { people } from '@/db/schema/records';
import {
  formatPossessive,
  getSubjectName,
  type SubjectName,
} from '@/domain/family/subject';
import type { Person } from '@/domain/person';
import type { DevicePhoto } from '@/domain/photo';
import { readPortraits } from '@/lib/family/read-portraits';
import { useActiveStory } from '../stories/use-active-story';
import { useDatabaseQuery } from '../use-database-query';

interface PersonWithPortrait {
  person: Person;
  portrait: DevicePhoto | undefined;
}

/** Reads only the given people, leaving out deleted ones. Undefined while loading. */
export function usePeople(
  personIds: string[],
): PersonWithPortrait[] | undefined {
  const { data } = useDatabaseQuery({
    key: ['people', personIds],
    tables: [people, ...PHOTO_TABLES],
    isEnabled: personIds.length > 0,
    read: async connection => {
      const rows = await listPeopleByIds(connection, personIds);
      const portraits = await readPortraits(connection, rows);
      return rows.map(person => ({ person, portrait: portraits[person.id] }));
    },
  });
  return personIds.length > 0 ? data : [];
}

export function useSelf(): Person | null {
  const { id: storyId } = useActiveStory();
  const { data: self } = useDatabaseQuery({
    key: ['self', storyId],
    tables: [people],
    read: connection => findSelf(connection, storyId),
  });
  return self ?? null;
}

export function useSubjectName(): SubjectName {
  return getSubjectName(useActiveStory(), useSelf());
}

/** Returns "your" or "Edith’s". */
export function useSubjectPossessive(): string {
  return formatPossessive(useSubjectName());
}
