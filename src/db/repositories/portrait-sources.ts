import { and, asc, desc, eq, isNotNull, isNull } from 'drizzle-orm';
import { isPrivate } from '@/domain/moment';
import type { DevicePhoto } from '@/domain/photo';
import type { Connection } from '../database';
import { momentPeople, moments, photos } from '../schema/records';
import { matchMoments } from './moments';
import { attachImages } from './photos';

export type PortraitSource = DevicePhoto & {
  momentTitle: string;
  isPrivate: boolean;
  isTagged: boolean;
};

/** Lists the photos of a story's moments: those that tag `personId`, then the rest, each by date. */
export async function listPortraitSources(
  connection: Connection,
  storyId: string,
  personId: string,
): Promise<PortraitSource[]> {
  const rows = await connection
    .select({
      photo: photos,
      momentTitle: moments.title,
      privateFlag: moments.privateFlag,
      taggedId: momentPeople.personId,
    })
    .from(moments)
    .innerJoin(photos, eq(photos.ownerId, moments.id))
    .leftJoin(
      momentPeople,
      and(
        eq(momentPeople.momentId, moments.id),
        eq(momentPeople.personId, personId),
      ),
    )
    .where(and(matchMoments({ storyId }), isNull(photos.deletedAt)))
    .orderBy(
      desc(isNotNull(momentPeople.personId)),
      asc(moments.startDate),
      moments.id,
      photos.order,
    );
  return attachImages(
    connection,
    rows.map(row => ({
      ...row.photo,
      momentTitle: row.momentTitle,
      isPrivate: isPrivate(row),
      isTagged: row.taggedId !== null,
    })),
  );
}
