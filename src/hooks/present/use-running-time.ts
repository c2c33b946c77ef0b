import { MOMENT_DETAILS_TABLES } from '@/db/repositories/moments';
import { narrations } from '@/db/schema/records';
import type { MomentSelection } from '@/domain/moment-selection/selection';
import type { PlanSettings } from '@/domain/present/plan/slide-plan';
import { estimateRunningTimeMs } from '@/domain/present/running-time';
import { sampleSlideContents } from '@/lib/present/read-slide-content';
import { useDatabaseQuery } from '../use-database-query';

/** Undefined while loading, and for an empty selection. */
export function useRunningTimeMs(
  selection: MomentSelection,
  momentCount: number,
  settings: PlanSettings,
): number | undefined {
  const { data: sample } = useDatabaseQuery({
    key: ['slideSample', selection],
    tables: [...MOMENT_DETAILS_TABLES, narrations],
    read: connection => sampleSlideContents(connection, selection),
  });
  return sample?.length
    ? estimateRunningTimeMs(sample, momentCount, settings)
    : undefined;
}
