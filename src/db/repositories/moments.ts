import { and, count, eq, inArray, isNull, sql, type SQL } from 'drizzle-orm';
import { groupBy, keyBy, uniq } from 'es-toolkit';
import type { Moment, MomentDetails } from '@/domain/moment';
import { isOneOf } from '../conditions';
import type { Connection } from '../database';
import { categories, momentPeople, moments } from '../schema/records';
import { listPhotos, PHOTO_TABLES } from './photos';

export interface MomentFilter {
  storyId: string;
  categoryId?: string;
  personId?: string;
}

/** The tables that MomentDetails is read from. */
export const MOMENT_DETAILS_TABLES = [moments, ...PHOTO_TABLES, categories];

/** By start date; on equal dates a range comes first, then the earlier created. */
export const TIMELINE_ORDER = [
  moments.startDate,
  sql`${moments.endDate} is null`,
  moments.createdAt,
  moments.id,
];

/** Matches the moments of `filter` that are not deleted. */
export function matchMoments(filter: MomentFilter): SQL | undefined {
  const { storyId, categoryId, personId } = filter;
  return and(
    eq(moments.storyId, storyId),
    isNull(moments.deletedAt),
    categoryId ? eq(moments.categoryId, categoryId) : undefined,
    personId
      ? inArray(
          moments.id,
          sql`(select ${momentPeople.momentId} from ${momentPeople} where ${momentPeople.personId} = ${personId})`,
        )
      : undefined,
  );
}

export async function countMoments(
  connection: Connection,
  filter: MomentFilter,
): Promise<number> {
  const [row] = await connection
    .select({ momentCount: count() })
    .from(moments)
    .where(matchMoments(filter));
  return row?.momentCount ?? 0;
}

/** Lists moments in timeline order: all of them, or one page. */
export async function listMoments(
  connection: Connection,
  filter: MomentFilter,
  page?: { offset: number; limit: number },
): Promise<MomentDetails[]> {
  const query = connection
    .select()
    .from(moments)
    .where(matchMoments(filter))
    .orderBy(...TIMELINE_ORDER);
  const rows = await (page
    ? query.limit(page.limit).offset(page.offset)
    : query);
  return attachDetails(connection, rows);
}

/** Lists the moments of `momentIds` that are not deleted, in timeline order. */
export async function listMomentsByIds(
  connection: Connection,
  momentIds: string[],
): Promise<MomentDetails[]> {
  const rows = await connection
    .select()
    .from(moments)
    .where(and(isOneOf(moments.id, momentIds), isNull(moments.deletedAt)))
    .orderBy(...TIMELINE_ORDER);
  return attachDetails(connection, rows);
}

export async function findMoment(
  connection: Connection,
  momentId: string,
): Promise<MomentDetails | null> {
  const [moment] = await listMomentsByIds(connection, [momentId]);
  return moment ?? null;
}

async function attachDetails(
  connection: Connection,
  rows: Moment[],
): Promise<MomentDetails[]> {
  if (rows.length === 0) return [];
  const categoryIds = uniq(rows.flatMap(row => row.categoryId ?? []));
  const categoryRows = await connection
    .select()
    .from(categories)
    .where(
      and(isOneOf(categories.id, categoryIds), isNull(categories.deletedAt)),
    );
  const photoRows = await listPhotos(
    connection,
    rows.map(row => row.id),
  );
  const categoriesById = keyBy(categoryRows, category => category.id);
  const photosByOwner = groupBy(photoRows, photo => photo.ownerId);
  return rows.map(row => ({
    ...row,
    category: categoriesById[row.categoryId ?? ''] ?? null,
    photos: photosByOwner[row.id] ?? [],
  }));
}
