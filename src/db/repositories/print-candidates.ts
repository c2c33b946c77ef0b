import { and, eq, isNull, or } from 'drizzle-orm';
import type { Size } from '@/domain/geometry';
import type { Connection } from '../database';
import { moments, photos } from '../schema/records';
import { matchMoments } from './moments';

interface PrintCandidate extends Size {
  id: string;
  momentTitle: string;
}

/** Lists the timeline's photos that have no camera date, or that were picked as the file with `sha256`. */
export function listPrintCandidates(
  connection: Connection,
  storyId: string,
  sha256: string,
): Promise<PrintCandidate[]> {
  const { id, width, height } = photos;
  return connection
    .select({ id, width, height, momentTitle: moments.title })
    .from(photos)
    .innerJoin(moments, eq(moments.id, photos.ownerId))
    .where(
      and(
        matchMoments({ storyId }),
        isNull(photos.deletedAt),
        or(isNull(photos.takenAt), eq(photos.sha256, sha256)),
      ),
    );
}
