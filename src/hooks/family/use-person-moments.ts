import {
  countMoments,
  listMoments,
  MOMENT_DETAILS_TABLES,
} from '@/db/repositories/moments';
import type { MomentDetails } from '@/domain/moment';
import type { Person } from '@/domain/person';
import { useDatabaseQuery } from '../use-database-query';

const PREVIEW_COUNT = 8;

/** Reads the first few moments that `person` is tagged in, and counts them all. */
export function usePersonMoments(
  person: Person,
): { moments: MomentDetails[]; momentCount: number } | undefined {
  const filter = { storyId: person.storyId, personId: person.id };
  return useDatabaseQuery({
    key: ['personMoments', filter],
    tables: MOMENT_DETAILS_TABLES,
    read: async connection => ({
      moments: await listMoments(connection, filter, {
        offset: 0,
        limit: PREVIEW_COUNT,
      }),
      momentCount: await countMoments(connection, filter),
    }),
  }).data;
}
