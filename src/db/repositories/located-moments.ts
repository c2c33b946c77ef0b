import { and, eq, exists, isNotNull, isNull, sql } from 'drizzle-orm';
import type { LocatedMoment } from '@/domain/map/clusters';
import { toWorldPoint } from '@/domain/map/projection';
import type { Connection } from '../database';
import { moments, photos } from '../schema/records';
import { matchMoments, TIMELINE_ORDER } from './moments';

/** Lists a story's moments that have coordinates, in timeline order. */
export async function listLocatedMoments(
  connection: Connection,
  storyId: string,
): Promise<LocatedMoment[]> {
  const lat = sql<number>`json_extract(${moments.place}, '$.lat')`;
  const lng = sql<number>`json_extract(${moments.place}, '$.lng')`;
  const hasPhoto = exists(
    connection
      .select({ id: photos.id })
      .from(photos)
      .where(and(eq(photos.ownerId, moments.id), isNull(photos.deletedAt))),
  ).mapWith(Boolean);

  const rows = await connection
    .select({ id: moments.id, lat, lng, hasPhoto })
    .from(moments)
    .where(and(matchMoments({ storyId }), isNotNull(lat), isNotNull(lng)))
    .orderBy(...TIMELINE_ORDER);
  return rows.map(row => ({
    id: row.id,
    hasPhoto: row.hasPhoto,
    ...toWorldPoint(row),
  }));
}
