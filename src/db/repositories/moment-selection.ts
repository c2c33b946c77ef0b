import {
  and,
  between,
  count,
  eq,
  isNull,
  not,
  sql,
  type SQL,
} from 'drizzle-orm';
import type { Moment, MomentDetails } from '@/domain/moment';
import {
  getUpperDateBound,
  type RunScope,
} from '@/domain/moment-selection/scope';
import type {
  MomentSelection,
  SelectionSummary,
} from '@/domain/moment-selection/selection';
import { isOneOf } from '../conditions';
import type { Connection } from '../database';
import { IS_PRIVATE_MOMENT, moments, photos } from '../schema/records';
import { findMoment, matchMoments, TIMELINE_ORDER } from './moments';

/** Counts in the timeline index and the index of Private moments, without reading rows. */
export async function summarizeSelection(
  connection: Connection,
  selection: MomentSelection,
): Promise<Omit<SelectionSummary, 'scopeName' | 'subtitle'>> {
  async function countInScope(condition?: SQL): Promise<number> {
    const [row] = await connection
      .select({ momentCount: count() })
      .from(moments)
      .where(and(matchScope(selection), condition));
    return row?.momentCount ?? 0;
  }
  const scopeCount = await countInScope();
  const privateMomentCount = await countInScope(matchWithheld(selection));
  return {
    momentCount:
      scopeCount - (selection.includesPrivate ? 0 : privateMomentCount),
    privateMomentCount,
  };
}

/** Returns the moment at `momentIndex` of the selection, in timeline order. */
export async function findSelectedMoment(
  connection: Connection,
  selection: MomentSelection,
  momentIndex: number,
): Promise<MomentDetails | null> {
  const row = await findSelectedRow(connection, selection, momentIndex);
  return row ? findMoment(connection, row.id) : null;
}

/** Lists in timeline order. */
export async function listSelectedIds(
  connection: Connection,
  selection: MomentSelection,
): Promise<string[]> {
  const rows = await connection
    .select({ id: moments.id })
    .from(moments)
    .where(matchSelection(selection))
    .orderBy(...TIMELINE_ORDER);
  return rows.map(({ id }) => id);
}

export async function listPrivateIds(
  connection: Connection,
  storyId: string,
): Promise<string[]> {
  const rows = await connection
    .select({ id: moments.id })
    .from(moments)
    .where(and(matchMoments({ storyId }), IS_PRIVATE_MOMENT));
  return rows.map(({ id }) => id);
}

/** Ids are random, so the lowest are an unbiased sample. */
export async function sampleSelectedIds(
  connection: Connection,
  selection: MomentSelection,
  maxCount: number,
): Promise<string[]> {
  const rows = await connection
    .select({ id: moments.id })
    .from(moments)
    .where(matchSelection(selection))
    .orderBy(moments.id)
    .limit(maxCount);
  return rows.map(({ id }) => id);
}

/** Lists who is tagged in each moment of a story, deleted moments included. */
export function listStoryTags(
  connection: Connection,
  storyId: string,
): Promise<
  (Pick<Moment, 'personIds' | 'privateFlag'> & { deletedAt: number | null })[]
> {
  const { personIds, privateFlag, deletedAt } = moments;
  return connection
    .select({ personIds, privateFlag, deletedAt })
    .from(moments)
    .where(eq(moments.storyId, storyId));
}

async function findSelectedRow(
  connection: Connection,
  selection: MomentSelection,
  momentIndex: number,
): Promise<{ id: string } | undefined> {
  const [row] = await connection
    .select({ id: moments.id })
    .from(moments)
    .where(matchSelection(selection))
    .orderBy(...TIMELINE_ORDER)
    .limit(1)
    .offset(momentIndex);
  return row;
}

function matchSelection(selection: MomentSelection): SQL | undefined {
  return and(
    matchScope(selection),
    selection.includesPrivate ? undefined : not(matchWithheld(selection)),
  );
}

/** Matches the moments that are shown only when `includesPrivate` is set. */
function matchWithheld({ scope }: MomentSelection): SQL {
  return scope.kind === 'fromMoment'
    ? sql`(${IS_PRIVATE_MOMENT} and ${moments.id} <> ${scope.momentId})`
    : sql`(${IS_PRIVATE_MOMENT})`;
}

function matchScope(selection: MomentSelection): SQL | undefined {
  const { storyId, scope, requiresPhoto } = selection;
  const personId = scope.kind === 'person' ? scope.personId : undefined;
  return and(
    matchMoments({ storyId, personId }),
    getScopeCondition(scope),
    requiresPhoto ? matchHasPhoto(selection) : undefined,
  );
}

function matchHasPhoto({ isForPresent }: MomentSelection): SQL {
  const photoCondition = and(
    eq(photos.ownerId, moments.id),
    isNull(photos.deletedAt),
    isForPresent ? eq(photos.excludeFromPresent, false) : undefined,
  );
  return sql`exists (select 1 from ${photos} where ${photoCondition})`;
}

function getScopeCondition(scope: RunScope): SQL | undefined {
  switch (scope.kind) {
    case 'all':
    case 'person':
      return undefined;
    case 'moments':
      return isOneOf(moments.id, scope.momentIds);
    case 'allExcept':
      return not(isOneOf(moments.id, scope.momentIds));
    case 'category':
      return eq(moments.categoryId, scope.categoryId);
    case 'decade': {
      const prefix = String(scope.decade / 10).padStart(3, '0');
      return between(moments.startDate, `${prefix}0-01-01`, `${prefix}9-12-31`);
    }
    case 'dateRange':
      return between(
        moments.startDate,
        scope.startDate,
        getUpperDateBound(scope),
      );
    case 'fromMoment':
      return sql`${TIMELINE_ORDER} >= (select ${sql.join(TIMELINE_ORDER, sql`, `)} from ${moments} where ${moments.id} = ${scope.momentId})`;
  }
}
