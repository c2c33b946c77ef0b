// Finds what two devices' edits can leave behind, and one device's cannot.
import { and, count, desc, eq, gt, inArray, isNull, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';
import { difference, uniqBy } from 'es-toolkit';
import { getMemberKey } from '@/domain/sync/record-version';
import type { Connection } from '../database';
import {
  momentPeople,
  moments,
  people,
  photos,
  relations,
} from '../schema/records';

/** Lists each portrait of a person who has a more recently added one. */
export async function listSurplusPortraitIds(
  connection: Connection,
): Promise<string[]> {
  const ownerIds = connection
    .select({ id: people.id })
    .from(people)
    .innerJoin(photos, eq(photos.ownerId, people.id))
    .where(isNull(photos.deletedAt))
    .groupBy(people.id)
    .having(gt(count(), 1));
  const portraits = await connection
    .select({ id: photos.id, ownerId: photos.ownerId })
    .from(photos)
    .where(and(inArray(photos.ownerId, ownerIds), isNull(photos.deletedAt)))
    .orderBy(desc(sql`${photos.history} ->> '$.base.time'`), photos.id);
  const latestPortraits = uniqBy(portraits, ({ ownerId }) => ownerId);
  return difference(portraits, latestPortraits).map(({ id }) => id);
}

/** Lists each tag of a merged person for which their stand-in, `personId`, has never been tagged. */
export async function listUncarriedTags(
  connection: Connection,
): Promise<{ momentId: string; personId: string }[]> {
  const standInTags = alias(momentPeople, 'stand_in_tags');
  const rows = await connection
    .select({
      momentId: moments.id,
      personId: relations.fromPersonId,
      history: moments.history,
    })
    .from(relations)
    .innerJoin(momentPeople, eq(momentPeople.personId, relations.toPersonId))
    .innerJoin(moments, eq(moments.id, momentPeople.momentId))
    .leftJoin(
      standInTags,
      and(
        eq(standInTags.momentId, moments.id),
        eq(standInTags.personId, relations.fromPersonId),
      ),
    )
    .where(
      and(
        eq(relations.kind, 'standIn'),
        isNull(relations.deletedAt),
        isNull(standInTags.personId),
      ),
    );
  // A tag that is absent, and has a revision, was removed by a user.
  return rows.filter(
    ({ personId, history }) =>
      !history.fieldRevisions[getMemberKey('personIds', personId)],
  );
}
