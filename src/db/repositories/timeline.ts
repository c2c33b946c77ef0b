import { and, count, desc, max, min, sql } from 'drizzle-orm';
import { getYear } from '@/domain/dates';
import type { Moment } from '@/domain/moment';
import type { DecadeSummary } from '@/domain/timeline';
import type { Connection } from '../database';
import { moments } from '../schema/records';
import { matchMoments, TIMELINE_ORDER, type MomentFilter } from './moments';

/** Reads the timeline index, and a moment's row only when it is a range. */
export async function listDecades(
  connection: Connection,
  filter: MomentFilter,
): Promise<DecadeSummary[]> {
  const decadePrefix = sql<string>`substr(${moments.startDate}, 1, 3)`;
  const rows = await connection
    .select({
      decadePrefix,
      momentCount: count(),
      firstYear: min(moments.startDate).mapWith(getYear),
      lastYear: max(moments.startDate).mapWith(getYear),
    })
    .from(moments)
    .where(matchMoments(filter))
    .groupBy(decadePrefix)
    .orderBy(decadePrefix);
  const rangeRows = await connection
    .select({ decadePrefix, endYear: max(moments.endDate).mapWith(getYear) })
    .from(moments)
    // The index holds this exact expression; `is not null` would read every row.
    .where(and(matchMoments(filter), sql`(${moments.endDate} is null) = 0`))
    .groupBy(decadePrefix);
  const endYears = new Map(
    rangeRows.map(row => [row.decadePrefix, row.endYear]),
  );
  return rows.map(({ decadePrefix: prefix, ...summary }) => ({
    ...summary,
    lastYear: Math.max(summary.lastYear, endYears.get(prefix) ?? 0),
    decade: Number(prefix) * 10,
  }));
}

/** Counts the moments of `filter` that come before `moment` on the timeline. */
export async function countEarlierMoments(
  connection: Connection,
  filter: MomentFilter,
  moment: Moment,
): Promise<number> {
  const [row] = await connection
    .select({ momentCount: count() })
    .from(moments)
    .where(
      and(matchMoments(filter), sql`${TIMELINE_ORDER} < ${getSortKey(moment)}`),
    );
  return row?.momentCount ?? 0;
}

export interface AdjacentMoments {
  earlier?: Moment;
  later?: Moment;
}

/** Finds the moments directly before and after `moment` on its story's timeline. */
export async function findAdjacentMoments(
  connection: Connection,
  moment: Moment,
): Promise<AdjacentMoments> {
  const storyCondition = matchMoments({ storyId: moment.storyId });
  const sortKey = getSortKey(moment);
  const [earlier] = await connection
    .select()
    .from(moments)
    .where(and(storyCondition, sql`${TIMELINE_ORDER} < ${sortKey}`))
    .orderBy(...TIMELINE_ORDER.map(desc))
    .limit(1);
  const [later] = await connection
    .select()
    .from(moments)
    .where(and(storyCondition, sql`${TIMELINE_ORDER} > ${sortKey}`))
    .orderBy(...TIMELINE_ORDER)
    .limit(1);
  return { earlier, later };
}

/** Returns the values of TIMELINE_ORDER for `moment`. */
function getSortKey(moment: Moment): (string | number)[] {
  const { startDate, endDate, createdAt, id } = moment;
  return [startDate, Number(endDate === null), createdAt, id];
}
