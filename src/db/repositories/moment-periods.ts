import { and, desc, ne, or, sql, type SQL } from 'drizzle-orm';
import type { DateInterval, Period } from '@/domain/search/dates/period';
import type { Connection } from '../database';
import { moments } from '../schema/records';
import { matchMoments } from './moments';

/** A season is stored as its middle month, so it extends one month further each way. */
const FIRST_DATE = sql`iif(${moments.isSeasonal}, date(${moments.startDate}, '-1 month'), ${moments.startDate})`;

/** The last day that a moment covers. Each precision is also a unit of SQLite's `date`. */
const LAST_DATE = sql`date(
  coalesce(${moments.endDate}, ${moments.startDate}),
  'start of ' || ${moments.precision}, (1 + ${moments.isSeasonal}) || ' ' || ${moments.precision}, '-1 day')`;

/**
 * Lists the moments that overlap `period`, in date order. Those that lie
 * wholly inside it come before those that only overlap it.
 */
export async function listMomentIdsInPeriod(
  connection: Connection,
  storyId: string,
  { intervals, isAnnual }: Period,
): Promise<string[]> {
  if (intervals.length === 0) return [];
  const overlaps = intervals.map(isAnnual ? matchAnnualOverlap : matchOverlap);
  const isInside = or(...intervals.map(matchContainment));
  const rows = await connection
    .select({ id: moments.id })
    .from(moments)
    .where(and(matchMoments({ storyId }), or(...overlaps)))
    .orderBy(
      ...(isAnnual ? [] : [desc(sql`${isInside}`)]),
      moments.startDate,
      moments.createdAt,
    );
  return rows.map(({ id }) => id);
}

function matchOverlap({
  first,
  last,
}: Record<keyof DateInterval, string | SQL>): SQL {
  return sql`(${FIRST_DATE} <= ${last} and ${LAST_DATE} >= ${first})`;
}

function matchContainment({ first, last }: DateInterval): SQL {
  return sql`(${FIRST_DATE} >= ${first} and ${LAST_DATE} <= ${last})`;
}

/** A range that holds the interval in any year holds it in its first or second. */
function matchAnnualOverlap({ first, last }: DateInterval): SQL | undefined {
  const overlaps = [0, 1].map(yearOffset => {
    const year = sql`printf('%04d', substr(${FIRST_DATE}, 1, 4) + ${yearOffset})`;
    return matchOverlap({
      first: sql`${year} || substr(${first}, 5)`,
      last: sql`${year} || substr(${last}, 5)`,
    });
  });
  // A moment dated only by its year would match every month.
  return and(ne(moments.precision, 'year'), or(...overlaps));
}
