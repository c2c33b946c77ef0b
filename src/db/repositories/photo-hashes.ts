import { eq, isNull, and } from 'drizzle-orm';
import type { Connection } from '../database';
import { moments, photos } from '../schema/records';
import { matchMoments } from './moments';

/** Lists the SHA-256 of the picked file of every photo on the story's timeline. */
export async function listPhotoHashes(
  connection: Connection,
  storyId: string,
): Promise<string[]> {
  const rows = await connection
    .select({ sha256: photos.sha256 })
    .from(photos)
    .innerJoin(moments, eq(moments.id, photos.ownerId))
    .where(and(matchMoments({ storyId }), isNull(photos.deletedAt)));
  return rows.map(({ sha256 }) => sha256);
}
