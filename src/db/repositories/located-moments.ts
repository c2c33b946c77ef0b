import { and, eq, exists, isNotNull, isNull, sql } from 'drizzle-orm';
import type { LocatedMoment } from '@/domain/map/clusters';
import { toWorldPoint } from '@/domain/map/projection';
import type { Connection } from '../database';
import { moments, photos } from '../schema/records';
import { matchMoments, TIMELINE_ORDER } from './moments';

type LocatedMomentRow = [id: string, lat: number, lng: number, hasPhoto: 0 | 1];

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
  );

  const query = connection
    .select({ id: moments.id, lat, lng, hasPhoto })
    .from(moments)
    .where(and(matchMoments({ storyId }), isNotNull(lat), isNotNull(lng)))
    .orderBy(...TIMELINE_ORDER);
  // Drizzle's mapping of rows to objects would add half to the query's duration.
  const rows = await connection.values<LocatedMomentRow>(query);
  return rows.map(toLocatedMoment);
}

function toLocatedMoment(row: LocatedMomentRow): LocatedMoment {
  const [id, lat, lng, hasPhoto] = row;
  const { x, y } = toWorldPoint({ lat, lng });
  return { id, hasPhoto: hasPhoto === 1, x, y };
}
