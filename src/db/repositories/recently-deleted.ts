import { and, count, eq, isNotNull, type SQL } from 'drizzle-orm';
import { groupBy, orderBy, sum } from 'es-toolkit';
import type { DeletedItem, DeletedItemKind } from '@/domain/deleted-item';
import type { Connection } from '../database';
import { moments, people, photos, stories } from '../schema/records';
import { listPhotos } from './photos';

export const DELETED_ITEM_TABLES = [stories, moments, people, photos];

interface DeletedItemSource {
  kind: DeletedItemKind;
  table: typeof stories | typeof moments | typeof people;
  titleColumn: typeof stories.name | typeof moments.title | typeof people.name;
  condition: SQL | undefined;
}

/** Lists every deleted story, and the deleted moments and people of `storyId`, the latest first. */
export async function listDeletedItems(
  connection: Connection,
  storyId: string | null,
): Promise<DeletedItem[]> {
  const sources = getSources(storyId);
  const rowGroups = await Promise.all(
    sources.map(async ({ kind, table, titleColumn, condition }) => {
      const rows = await connection
        .select({
          id: table.id,
          title: titleColumn,
          deletionSeenAt: table.deletionSeenAt,
        })
        .from(table)
        .where(condition);
      return rows.map(row => ({ ...row, kind }));
    }),
  );
  const rows = rowGroups.flat();
  const photoRows = await listPhotos(
    connection,
    rows.map(({ id }) => id),
  );
  const photosByOwner = groupBy(photoRows, photo => photo.ownerId);
  const items = rows.map(row => ({
    ...row,
    photo: photosByOwner[row.id]?.[0] ?? null,
  }));
  return orderBy(items, ['deletionSeenAt'], ['desc']);
}

export async function countDeletedItems(
  connection: Connection,
  storyId: string | null,
): Promise<number> {
  const rowGroups = await Promise.all(
    getSources(storyId).map(({ table, condition }) =>
      connection.select({ itemCount: count() }).from(table).where(condition),
    ),
  );
  return sum(rowGroups.flat().map(row => row.itemCount));
}

function getSources(storyId: string | null): DeletedItemSource[] {
  const storySource: DeletedItemSource = {
    kind: 'story',
    table: stories,
    titleColumn: stories.name,
    condition: isNotNull(stories.deletedAt),
  };
  if (storyId === null) return [storySource];
  return [
    storySource,
    {
      kind: 'moment',
      table: moments,
      titleColumn: moments.title,
      condition: and(
        eq(moments.storyId, storyId),
        isNotNull(moments.deletedAt),
      ),
    },
    {
      kind: 'person',
      table: people,
      titleColumn: people.name,
      condition: and(
        eq(people.storyId, storyId),
        isNotNull(people.deletedAt),
        eq(people.isPlaceholder, false),
      ),
    },
  ];
}
