import { isSubset } from 'es-toolkit';
import { isOneOf } from '@/db/conditions';
import type { Connection } from '@/db/database';
import {
  filterStoredIds,
  listDependentRows,
} from '@/db/repositories/record-rows';
import type { RecordKind } from '@/domain/record';
import { groupByOwnerId } from '@/domain/sync/sync-record';
import type { Merge } from './compute-merges';

/**
 * Leaves out each tombstone that would replace a damaged row and so drop an edit
 * that it has not seen. Repairing the row merges the tombstone again.
 */
export async function protectDamagedOwners(
  connection: Connection,
  kind: RecordKind,
  merges: Merge[],
): Promise<Merge[]> {
  const unreadIds = merges
    .filter(({ local, result }) => !local && !result.content)
    .map(({ result }) => result.id);
  if (unreadIds.length === 0) return merges;
  const damagedIds = await filterStoredIds(connection, kind, unreadIds);
  const rows = await listDependentRows(connection, column =>
    isOneOf(column, damagedIds),
  );
  const dependentsByOwnerId = groupByOwnerId(rows.map(({ record }) => record));

  return merges.filter(({ result }) =>
    (dependentsByOwnerId.get(result.id) ?? []).every(({ version }) =>
      isSubset(result.version.history.purgedEditIds, version.history.editIds),
    ),
  );
}
