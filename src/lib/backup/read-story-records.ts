import type { Connection } from '@/db/database';
import { listCategories } from '@/db/repositories/categories';
import { listMoments } from '@/db/repositories/moments';
import { listNarrations } from '@/db/repositories/narrations';
import { listPhotos } from '@/db/repositories/photos';
import { listReplacedWordings } from '@/db/repositories/replaced-wordings';
import type { StoryRecords } from '@/domain/backup/build-manifest';
import type { DevicePhoto } from '@/domain/photo';
import type { Story } from '@/domain/story';
import { readFamily } from '../family/read-family';

/** Omits the records in Recently deleted. */
export async function readStoryRecords(
  connection: Connection,
  story: Story,
): Promise<StoryRecords & { photos: DevicePhoto[] }> {
  const moments = await listMoments(connection, { storyId: story.id });
  const { people, relations } = await readFamily(connection, story.id);
  const portraits = await listPhotos(
    connection,
    people.map(({ id }) => id),
  );
  const narrations = await listNarrations(
    connection,
    moments.map(({ id }) => id),
  );
  const photos = [...moments.flatMap(moment => moment.photos), ...portraits];
  return {
    story,
    categories: await listCategories(connection, story.id),
    moments,
    people,
    relations,
    photos,
    narrations,
    replacedWordings: await listReplacedWordings(
      connection,
      [...moments, ...people, ...photos, ...narrations].map(({ id }) => id),
    ),
  };
}
