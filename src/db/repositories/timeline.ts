import { and, count, desc, isNull, max, min, sql } from 'drizzle-orm';
import { groupBy, sumBy } from 'es-toolkit';
import { getYear } from '@/domain/dates';
import type { Moment, MomentDetails } from '@/domain/moment';
import { EXCERPT_LENGTH, getExcerpt } from '@/domain/narration';
import type { DecadeSummary } from '@/domain/timeline';
import { isOneOf } from '../conditions';
import type { Connection } from '../database';
import { moments, narrations } from '../schema/records';
import {
  listMoments,
  matchMoments,
  TIMELINE_ORDER,
  type MomentFilter,
} from './moments';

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

export type TimelineMoment = MomentDetails & {
  /** The total duration of the moment's recordings. Null when it has none. */
  recordingDurationMs: number | null;
  excerpt: string;
};

export async function listTimelineMoments(
  connection: Connection,
  filter: MomentFilter,
  page: { offset: number; limit: number },
): Promise<TimelineMoment[]> {
  const pageMoments = await listMoments(connection, filter, page);
  const momentIds = pageMoments.map(({ id }) => id);
  const rows = await connection
    .select({
      ownerId: narrations.ownerId,
      narratorName: narrations.narratorName,
      durationMs: sql<number | null>`${narrations.recording} ->> 'durationMs'`,
      text: sql<string>`substr(${narrations.text}, 1, ${EXCERPT_LENGTH})`,
    })
    .from(narrations)
    .where(
      and(isOneOf(narrations.ownerId, momentIds), isNull(narrations.deletedAt)),
    )
    .orderBy(narrations.createdAt, narrations.id);
  const rowsByOwner = groupBy(rows, row => row.ownerId);
  return pageMoments.map(moment => {
    const ownRows = rowsByOwner[moment.id] ?? [];
    return {
      ...moment,
      recordingDurationMs: ownRows.some(row => row.durationMs !== null)
        ? sumBy(ownRows, row => row.durationMs ?? 0)
        : null,
      excerpt: getExcerpt(moment, ownRows),
    };
  });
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
