import { and, eq, isNull, not, notExists } from 'drizzle-orm';
import type { CalendarDate } from '@/domain/dates';
import type { Person } from '@/domain/person';
import { isOneOf } from '../conditions';
import type { Connection } from '../database';
import { momentPeople, moments, people } from '../schema/records';
import { matchMoments } from './moments';

export async function findUntaggedRelative(
  connection: Connection,
  storyId: string,
  excludedIds: string[],
): Promise<Person | null> {
  const tags = connection
    .select({ momentId: momentPeople.momentId })
    .from(momentPeople)
    .innerJoin(moments, eq(moments.id, momentPeople.momentId))
    .where(
      and(eq(momentPeople.personId, people.id), isNull(moments.deletedAt)),
    );
  const [person] = await connection
    .select()
    .from(people)
    .where(
      and(
        eq(people.storyId, storyId),
        eq(people.isSelf, false),
        eq(people.isPlaceholder, false),
        isNull(people.deletedAt),
        not(isOneOf(people.id, excludedIds)),
        notExists(tags),
      ),
    )
    .limit(1);
  return person ?? null;
}

/** Lists the moments that are known to have begun on one of `dates`. */
export async function listMomentIdsOnDates(
  connection: Connection,
  storyId: string,
  dates: CalendarDate[],
): Promise<string[]> {
  const rows = await connection
    .select({ id: moments.id })
    .from(moments)
    .where(
      and(
        matchMoments({ storyId }),
        isOneOf(moments.startDate, dates),
        eq(moments.precision, 'day'),
        eq(moments.isApproximate, false),
      ),
    );
  return rows.map(({ id }) => id);
}
