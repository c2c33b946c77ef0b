import { and, count, desc, eq, isNotNull, isNull, ne, sql } from 'drizzle-orm';
import { compact, groupBy } from 'es-toolkit';
import type { Place } from '@/domain/place';
import { isOneOf } from '../conditions';
import type { Connection } from '../database';
import { momentPeople, moments, people, photos } from '../schema/records';
import { matchMoments } from './moments';
import { listNarrations } from './narrations';

export interface TaggedPerson {
  name: string;
  /** Their name, short name, birth name and label. */
  allNames: string;
}

const ALL_NAMES = sql<string>`concat_ws(' ', ${people.name}, ${people.shortName}, ${people.birthName}, ${people.listLabel})`;

/** Returns the people tagged in each of `momentIds`, by moment id. */
export async function readTaggedPeople(
  connection: Connection,
  momentIds: string[],
): Promise<Partial<Record<string, TaggedPerson[]>>> {
  const tags = await connection
    .select({
      momentId: momentPeople.momentId,
      name: people.name,
      allNames: ALL_NAMES,
    })
    .from(momentPeople)
    .innerJoin(people, eq(people.id, momentPeople.personId))
    .where(
      and(isOneOf(momentPeople.momentId, momentIds), isNull(people.deletedAt)),
    )
    .orderBy(people.name);
  return groupBy(tags, tag => tag.momentId);
}

/** Returns `rows` with the text that search reads: the moment's own, its narrations, then its photos' captions. */
export async function appendAttachedTexts<
  Row extends { id: string; text: string },
>(connection: Connection, rows: Row[]): Promise<Row[]> {
  const momentIds = rows.map(({ id }) => id);
  const narrations = (await listNarrations(connection, momentIds)).map(
    ({ ownerId, narratorName, text }) => ({
      ownerId,
      text: compact([narratorName, text]).join(': '),
    }),
  );
  const captions = await connection
    .select({ ownerId: photos.ownerId, text: photos.caption })
    .from(photos)
    .where(
      and(
        isOneOf(photos.ownerId, momentIds),
        isNull(photos.deletedAt),
        ne(photos.caption, ''),
      ),
    )
    // No trigger follows a reordering, and an embedding refers to its passages by index.
    .orderBy(photos.id);
  const textsByOwner = groupBy(
    [...narrations, ...captions],
    ({ ownerId }) => ownerId,
  );
  return rows.map(row => {
    const texts = (textsByOwner[row.id] ?? []).map(({ text }) => text);
    return { ...row, text: compact([row.text, ...texts]).join('\n') };
  });
}

export async function listAllPersonNames(
  connection: Connection,
  storyId: string,
): Promise<string[]> {
  const rows = await connection
    .select({ allNames: ALL_NAMES })
    .from(people)
    .where(
      and(
        eq(people.storyId, storyId),
        eq(people.isPlaceholder, false),
        isNull(people.deletedAt),
      ),
    );
  return rows.map(row => row.allNames);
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
