import { useId, useMemo } from 'react';
import { settings } from '@/db/schema/device';
import { people, relations } from '@/db/schema/records';
import { listEventMoments } from '@/domain/gedcom/plan/event-moments';
import type { ImportRequest } from '@/domain/gedcom/plan/import-request';
import { matchPeople } from '@/domain/gedcom/plan/match-people';
import { planImport, type ImportPlan } from '@/domain/gedcom/plan/plan-import';
import { readImportTarget } from '@/lib/gedcom/import-gedcom';
import { useDatabaseQuery } from '../use-database-query';

export interface ImportPreview {
  plan: ImportPlan;
  /** The births and marriages within the free limit, and past it. */
  momentCount: number;
  overLimitMomentCount: number;
}

/** Plans again when Premium is unlocked or sync changes the tree, unless `isFrozen`. */
export function useImportPreview(
  { file, storyId, identities, inclusions }: ImportRequest,
  isFrozen: boolean,
): ImportPreview | undefined {
  const visitId = useId();
  const { data: target } = useDatabaseQuery({
    key: ['gedcomTarget', visitId, storyId],
    tables: [settings, people, relations],
    isEnabled: !isFrozen,
    read: connection => readImportTarget(connection, storyId),
  });
  // Each step takes a noticeable time for thousands of people.
  const matching = useMemo(
    () => target && matchPeople(file, identities, target),
    [file, identities, target],
  );
  return useMemo(() => {
    if (!matching || !target) return undefined;
    const plan = planImport(matching, inclusions, target);
    const eventCount = listEventMoments(plan).length;
    const momentCount = Math.min(eventCount, target.momentCapacity);
    return {
      plan,
      momentCount,
      overLimitMomentCount: eventCount - momentCount,
    };
  }, [matching, inclusions, target]);
}
