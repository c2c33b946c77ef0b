import { keyBy } from 'es-toolkit';
import type { Connection } from '@/db/database';
import { listMomentsByIds } from '@/db/repositories/moments';
import {
  appendAttachedTexts,
  readTaggedPeople,
  type TaggedPerson,
} from '@/db/repositories/search';
import type { MomentDetails } from '@/domain/moment';

/** How many moments a section shows at first, and how many "Show more" adds. */
export const MATCH_PAGE_SIZE = 10;
export const RELATED_PAGE_SIZE = 5;

/** Its `text` includes its narrations and captions, as in the indexes. */
export type MomentResult = MomentDetails & { people: TaggedPerson[] };

/** Reads what the rows of `momentIds` show, in the same order. */
export async function readMomentResults(
  connection: Connection,
  momentIds: string[],
): Promise<MomentResult[]> {
  const moments = await appendAttachedTexts(
    connection,
    await listMomentsByIds(connection, momentIds),
  );
  const taggedPeople = await readTaggedPeople(connection, momentIds);
  const momentsById = keyBy(moments, moment => moment.id);
  return momentIds
    .flatMap(momentId => momentsById[momentId] ?? [])
    .map(moment => ({ ...moment, people: taggedPeople[moment.id] ?? [] }));
}
