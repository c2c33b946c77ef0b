import { and, count, eq, isNull } from 'drizzle-orm';
import type { Person, Relation } from '@/domain/person';
import { isOneOf } from '../conditions';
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

/** Lists the people of `personIds` who are not deleted, in the order they were added. */
export function listPeopleByIds(
  connection: Connection,
  personIds: string[],
): Promise<Person[]> {
  return connection
    .select()
    .from(people)
    .where(and(isOneOf(people.id, personIds), isNull(people.deletedAt)))
    .orderBy(people.createdAt, people.id);
}

export async function findPerson(
  connection: Connection,
  personId: string,
): Promise<Person | null> {
  const [person] = await listPeopleByIds(connection, [personId]);
  return person ?? null;
}

/** Returns null unless the person is in Recently deleted. */
export async function findDeletedPerson(
  connection: Connection,
  personId: string,
): Promise<{ id: string; storyId: string; deletedAt: number } | null> {
  const [person] = await connection
    .select()
    .from(people)
    .where(eq(people.id, personId));
  return person && person.deletedAt !== null
    ? { id: person.id, storyId: person.storyId, deletedAt: person.deletedAt }
    : null;
}

/** Two devices can each add a self. The earlier one counts, as in FamilyGraph. */
export async function findSelf(
  connection: Connection,
  storyId: string,
): Promise<Person | null> {
  const [person] = await connection
    .select()
    .from(people)
    .where(
      and(
        eq(people.storyId, storyId),
        eq(people.isSelf, true),
        isNull(people.deletedAt),
      ),
    )
    .orderBy(people.createdAt, people.id)
    .limit(1);
  return person ?? null;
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

/** Lists the stories in which someone stands in for any of `personIds`. */
export async function listStandInStoryIds(
  connection: Connection,
  personIds: string[],
): Promise<string[]> {
  const rows = await connection
    .selectDistinct({ storyId: relations.storyId })
    .from(relations)
    .where(
      and(
        eq(relations.kind, 'standIn'),
        isOneOf(relations.toPersonId, personIds),
      ),
    );
  return rows.map(({ storyId }) => storyId);
}
