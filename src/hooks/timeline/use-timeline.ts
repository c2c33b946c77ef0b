import { useQueryClient } from '@tanstack/react-query';
import { uniq } from 'es-toolkit';
import {
  MOMENT_DETAILS_TABLES,
  type MomentFilter,
} from '@/db/repositories/moments';
import {
  findAdjacentMoments,
  listDecades,
  listTimelineMoments,
  type AdjacentMoments,
  type TimelineMoment,
} from '@/db/repositories/timeline';
import { moments, narrations } from '@/db/schema/records';
import type { Moment } from '@/domain/moment';
import type { DecadeSummary } from '@/domain/timeline';
import {
  toQueryOptions,
  useDatabaseQuery,
  type DatabaseQuery,
} from '../use-database-query';
import { useServices } from '../use-services';

const PAGE_SIZE = 30;
const PREFETCH_DISTANCE = PAGE_SIZE / 2;

export function useDecades(filter: MomentFilter): DecadeSummary[] | undefined {
  return useDatabaseQuery(createDecadesQuery(filter)).data;
}

export function createDecadesQuery(
  filter: MomentFilter,
): DatabaseQuery<DecadeSummary[]> {
  return {
    key: ['decades', filter],
    tables: [moments],
    read: connection => listDecades(connection, filter),
  };
}

/** Reads the moment at a position. Neighboring rows share one query for their page. */
export function useTimelineMoment(
  filter: MomentFilter,
  momentIndex: number,
): TimelineMoment | undefined {
  const { data: page } = useDatabaseQuery(
    createPageQuery(filter, getPageIndex(momentIndex)),
  );
  return page?.[momentIndex % PAGE_SIZE];
}

export function useAdjacentMoments(
  moment: Moment,
): AdjacentMoments | undefined {
  return useDatabaseQuery({
    key: ['adjacentMoments', moment.id, moment.startDate, moment.endDate],
    tables: [moments],
    read: connection => findAdjacentMoments(connection, moment),
  }).data;
}

/** Returns a function that loads the moments around a position before they are shown. */
export function usePrefetchMoments(
  filter: MomentFilter,
): (momentIndex: number) => Promise<void> {
  const { database } = useServices();
  const queryClient = useQueryClient();
  return async momentIndex => {
    const pageIndexes = [
      momentIndex - PREFETCH_DISTANCE,
      momentIndex + PREFETCH_DISTANCE,
    ].map(getPageIndex);
    for (const pageIndex of uniq(pageIndexes)) {
      await queryClient.query(
        toQueryOptions(database, createPageQuery(filter, pageIndex)),
      );
    }
  };
}

function getPageIndex(momentIndex: number): number {
  return Math.max(0, Math.floor(momentIndex / PAGE_SIZE));
}

export function createPageQuery(
  filter: MomentFilter,
  pageIndex: number,
): DatabaseQuery<TimelineMoment[]> {
  return {
    key: ['timelinePage', filter, pageIndex],
    tables: [...MOMENT_DETAILS_TABLES, narrations],
    read: connection =>
      listTimelineMoments(connection, filter, {
        offset: pageIndex * PAGE_SIZE,
        limit: PAGE_SIZE,
      }),
  };
}
