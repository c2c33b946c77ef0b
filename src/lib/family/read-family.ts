import type { Connection } from '@/db/database';
import { listPeople, listRelations } from '@/db/repositories/people';
import type { Person, Relation } from '@/domain/person';

export interface StoredFamily {
  people: Person[];
  relations: Relation[];
}

export async function readFamily(
  connection: Connection,
  storyId: string,
): Promise<StoredFamily> {
  return {
    people: await listPeople(connection, storyId),
    relations: await listRelations(connection, storyId),
  };
}
