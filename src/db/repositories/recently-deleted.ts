import { and, count, eq, isNotNull, isNull, type SQL } from 'drizzle-orm';
import { groupBy, orderBy, sum, upperFirst } from 'es-toolkit';
import type { DeletedItem } from '@/domain/deleted-item';
import { getDistinctName } from '@/domain/distinct-name';
import type { Connection } from '../database';
import { moments, narrations, people, stories } from '../schema/records';
import { listDeletedImages } from './deleted-images';
import { listDeletedPhotos } from './deleted-photos';
import { countMoments } from './moments';
import { listPhotos, PHOTO_TABLES } from './photos';

export const DELETED_ITEM_TABLES = [
  stories,
  moments,
  people,
  ...PHOTO_TABLES,
  narrations,
];

interface OwnerSource {
  kind: 'moment' | 'person';
  table: typeof moments | typeof people;
  titleColumn: typeof moments.title | typeof people.name;
  condition: SQL | undefined;
}

/** Lists every deleted story, and the deleted moments, people, photos and narrations of `storyId`, the latest first. */
export async function listDeletedItems(
  connection: Connection,
  storyId: string | null,
): Promise<DeletedItem[]> {
  const itemGroups = [await listStoryItems(connection)];
  if (storyId !== null) {
    itemGroups.push(
      await listOwnerItems(connection, storyId),
      await listPhotoItems(connection, storyId),
      await listImageItems(connection, storyId),
      await listNarrationItems(connection, storyId),
    );
  }
  return orderBy(itemGroups.flat(), ['deletionSeenAt'], ['desc']);
}

export async function countDeletedItems(
  connection: Connection,
  storyId: string | null,
): Promise<number> {
  const storyCount = (await listStoryItems(connection)).length;
  if (storyId === null) return storyCount;
  const rowGroups = await Promise.all(
    getOwnerSources(storyId).map(({ table, condition }) =>
      connection.select({ itemCount: count() }).from(table).where(condition),
    ),
  );
  const photoCount = (await listDeletedPhotos(connection, storyId)).length;
  const imageCount = (await listDeletedImages(connection, storyId)).length;
  const narrationCount = (await listNarrationItems(connection, storyId)).length;
  return (
    storyCount +
    photoCount +
    imageCount +
    narrationCount +
    sum(rowGroups.flat().map(row => row.itemCount))
  );
}

async function listStoryItems(connection: Connection): Promise<DeletedItem[]> {
  const rows = await connection
    .select()
    .from(stories)
    .where(isNotNull(stories.deletedAt));
  return Promise.all(
    rows.map(async story => ({
      kind: 'story',
      id: story.id,
      title: getDistinctName(story, rows),
      photo: null,
      momentCount: await countMoments(connection, { storyId: story.id }),
      deletionSeenAt: story.deletionSeenAt,
    })),
  );
}

async function listOwnerItems(
  connection: Connection,
  storyId: string,
): Promise<DeletedItem[]> {
  const rowGroups = await Promise.all(
    getOwnerSources(storyId).map(
      async ({ kind, table, titleColumn, condition }) => {
        const rows = await connection
          .select({
            id: table.id,
            title: titleColumn,
            deletionSeenAt: table.deletionSeenAt,
          })
          .from(table)
          .where(condition);
        return rows.map(row => ({ ...row, kind }));
      },
    ),
  );
  const rows = rowGroups.flat();
  const photoRows = await listPhotos(
    connection,
    rows.map(({ id }) => id),
  );
  const photosByOwner = groupBy(photoRows, photo => photo.ownerId);
  return rows.map(row => ({
    ...row,
    photo: photosByOwner[row.id]?.[0] ?? null,
  }));
}

async function listPhotoItems(
  connection: Connection,
  storyId: string,
): Promise<DeletedItem[]> {
  const rows = await listDeletedPhotos(connection, storyId);
  return rows.map(({ momentTitle, personName, deletionSeenAt, ...photo }) => ({
    kind: 'photo',
    id: photo.id,
    title:
      momentTitle === null
        ? `Photo of ${personName ?? ''}`
        : `Photo from “${momentTitle}”`,
    photo,
    deletionSeenAt,
  }));
}

async function listImageItems(
  connection: Connection,
  storyId: string,
): Promise<DeletedItem[]> {
  const rows = await listDeletedImages(connection, storyId);
  return rows.map(({ image, adjustment, momentTitle, deletionSeenAt }) => ({
    kind: 'photoImage',
    id: image.id,
    title: `${adjustment ? 'Adjusted photo' : 'Back of a print'} from “${momentTitle}”`,
    photo: image,
    deletionSeenAt,
  }));
}

/** Leaves out those of a deleted moment, which have nowhere to return to. */
async function listNarrationItems(
  connection: Connection,
  storyId: string,
): Promise<DeletedItem[]> {
  const rows = await connection
    .select({
      id: narrations.id,
      narratorName: narrations.narratorName,
      recording: narrations.recording,
      deletionSeenAt: narrations.deletionSeenAt,
      momentTitle: moments.title,
    })
    .from(narrations)
    .leftJoin(moments, eq(moments.id, narrations.ownerId))
    .where(
      and(
        eq(narrations.storyId, storyId),
        isNotNull(narrations.deletedAt),
        isNull(moments.deletedAt),
      ),
    );
  return rows.map(({ narratorName, recording, momentTitle, ...row }) => {
    const noun = recording ? 'recording' : 'memory';
    const subject =
      narratorName === null ? upperFirst(noun) : `${narratorName}’s ${noun}`;
    return {
      ...row,
      kind: 'narration',
      title:
        momentTitle === null
          ? `${subject} of an unsaved moment`
          : `${subject} of “${momentTitle}”`,
      photo: null,
    };
  });
}

function getOwnerSources(storyId: string): OwnerSource[] {
  return [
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
