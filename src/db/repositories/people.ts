import { and, count, eq, isNull } from 'drizzle-orm';
import type { Person, Relation } from '@/domain/person';
import type { Connection } from '../database';
import { people, relations } from '../schema/records';

export function listPeople(
  connection: Connection,
  storyId: string,
): Promise<Person[]> {
  return connection
    .select()
    .from(people)
    .where(and(eq(people.storyId, storyId), isNull(people.deletedAt)))
    .orderBy(people.createdAt, people.id);
}

/** Placeholders and deleted people do not count. */
export async function countPeople(
  connection: Connection,
  storyId: string,
): Promise<number> {
  const [row] = await connection
    .select({ personCount: count() })
    .from(people)
    .where(
      and(
        eq(people.storyId, storyId),
        isNull(people.deletedAt),
        eq(people.isPlaceholder, false),
      ),
    );
  return row?.personCount ?? 0;
}

/** Includes the relations of deleted people, which return when they are restored. */
export function listRelations(
  connection: Connection,
  storyId: string,
): Promise<Relation[]> {
  return connection
    .select()
    .from(relations)
    .where(and(eq(relations.storyId, storyId), isNull(relations.deletedAt)))
    .orderBy(relations.id);
}
