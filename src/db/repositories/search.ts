import { and, count, desc, eq, isNotNull, isNull, sql } from 'drizzle-orm';
import { groupBy, mapValues } from 'es-toolkit';
import type { Place } from '@/domain/place';
import { isOneOf } from '../conditions';
import type { Connection } from '../database';
import { momentPeople, moments, people } from '../schema/records';
import { matchMoments } from './moments';

/** Returns the names of the people tagged in each of `momentIds`, by moment id. */
export async function readPersonNames(
  connection: Connection,
  momentIds: string[],
): Promise<Partial<Record<string, string[]>>> {
  const tags = await connection
    .select({ momentId: momentPeople.momentId, name: people.name })
    .from(momentPeople)
    .innerJoin(people, eq(people.id, momentPeople.personId))
    .where(
      and(isOneOf(momentPeople.momentId, momentIds), isNull(people.deletedAt)),
    )
    .orderBy(people.name);
  return mapValues(
    groupBy(tags, tag => tag.momentId),
    group => group.map(tag => tag.name),
  );
}

export async function listFrequentPlaces(
  connection: Connection,
  storyId: string,
  limit: number,
): Promise<Place[]> {
  const label = sql<string>`json_extract(${moments.place}, '$.label')`;
  const rows = await connection
    .select({ place: moments.place })
    .from(moments)
    .where(and(matchMoments({ storyId }), isNotNull(label)))
    .groupBy(label)
    .orderBy(desc(count()), label)
    .limit(limit);
  return rows.flatMap(row => row.place ?? []);
}

export async function listFrequentPersonNames(
  connection: Connection,
  storyId: string,
  limit: number,
): Promise<string[]> {
  const rows = await connection
    .select({ name: people.name })
    .from(momentPeople)
    .innerJoin(people, eq(people.id, momentPeople.personId))
    .innerJoin(moments, eq(moments.id, momentPeople.momentId))
    .where(and(matchMoments({ storyId }), isNull(people.deletedAt)))
    .groupBy(people.name)
    .orderBy(desc(count()), people.name)
    .limit(limit);
  return rows.map(row => row.name);
}
