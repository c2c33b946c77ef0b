import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { getTableName } from 'drizzle-orm';
import { useId, useMemo } from 'react';
import { settings } from '@/db/schema/device';
import { people, relations } from '@/db/schema/records';
import { listEventMoments } from '@/domain/gedcom/plan/event-moments';
import type { ImportRequest } from '@/domain/gedcom/plan/import-request';
import { matchPeople } from '@/domain/gedcom/plan/match-people';
import { planImport, type ImportPlan } from '@/domain/gedcom/plan/plan-import';
import { readImportTarget } from '@/lib/gedcom/import-gedcom';
import { runInSlices } from '@/lib/time-slicing';
import { useServices } from '../use-services';

export interface ImportPreview {
  plan: ImportPlan;
  /** The births and marriages within the free limit, and past it. */
  momentCount: number;
  overLimitMomentCount: number;
}

/**
 * Plans again when Premium is unlocked or sync changes the tree, unless `isFrozen`.
 * While `isStale`, `preview` is that of the previous `identities`.
 */
export function useImportPreview(
  { file, storyId, identities, inclusions }: ImportRequest,
  isFrozen: boolean,
): { preview: ImportPreview | undefined; isStale: boolean } {
  const { database } = useServices();
  const visitId = useId();
  const { data, isPlaceholderData } = useQuery({
    queryKey: ['gedcomMatching', visitId, storyId, identities],
    queryFn: async ({ signal }) => {
      const target = await database.read(connection =>
        readImportTarget(connection, storyId),
      );
      const steps = matchPeople(file, identities, target);
      return { target, matching: await runInSlices(steps, signal) };
    },
    meta: { tableNames: [settings, people, relations].map(getTableName) },
    enabled: !isFrozen,
    placeholderData: keepPreviousData,
    // A result holds two cyclic graphs, which can neither be compared nor retained cheaply.
    structuralSharing: false,
    gcTime: 0,
  });
  const preview = useMemo(() => {
    if (!data) return undefined;
    const plan = planImport(data.matching, inclusions, data.target);
    const eventCount = listEventMoments(plan).length;
    const momentCount = Math.min(eventCount, data.target.momentCapacity);
    return {
      plan,
      momentCount,
      overLimitMomentCount: eventCount - momentCount,
    };
  }, [data, inclusions]);
  return { preview, isStale: isPlaceholderData };
}
