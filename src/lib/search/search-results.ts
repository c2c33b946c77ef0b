import { keyBy } from 'es-toolkit';
import type { Connection } from '@/db/database';
import { listMomentsByIds } from '@/db/repositories/moments';
import { readPersonNames } from '@/db/repositories/search';
import type { MomentDetails } from '@/domain/moment';

/** How many moments a section shows at first, and how many "Show more" adds. */
export const RESULT_PAGE_SIZE = 10;

export type MomentResult = MomentDetails & { personNames: string[] };

/** Reads what the rows of `momentIds` show, in the same order. */
export async function readMomentResults(
  connection: Connection,
  momentIds: string[],
): Promise<MomentResult[]> {
  const moments = await listMomentsByIds(connection, momentIds);
  const personNames = await readPersonNames(connection, momentIds);
  const momentsById = keyBy(moments, moment => moment.id);
  return momentIds
    .flatMap(momentId => momentsById[momentId] ?? [])
    .map(moment => ({ ...moment, personNames: personNames[moment.id] ?? [] }));
}
