import { and, eq, isNotNull } from 'drizzle-orm';
import type { StoredFamily } from '@/domain/family/stand-ins';
import type { Connection } from '../database';
import { people, relations } from '../schema/records';

/** Lists the people and the relations that are deleted, and not yet purged. */
export async function listDeletedFamily(
  connection: Connection,
  storyId: string,
): Promise<StoredFamily> {
  return {
    people: await connection
      .select()
      .from(people)
      .where(and(eq(people.storyId, storyId), isNotNull(people.deletedAt))),
    relations: await connection
      .select()
      .from(relations)
      .where(
        and(eq(relations.storyId, storyId), isNotNull(relations.deletedAt)),
      ),
  };
}
