import { memoize, pick, sortBy } from 'es-toolkit';
import type { Database } from '@/db/database';
import { RECORD_TABLES } from '@/db/records';
import { listStoredRecords } from '@/db/repositories/sync-records';
import { listPurgedIds } from '@/db/repositories/tombstones';
import { RECORD_KINDS } from '@/domain/record';
import type { SyncRecord } from '@/domain/sync-record';
import { decodeBatch } from '@/lib/sync/batch-format';
import { BATCH_PREFIX } from '@/lib/sync/object-keys';
import type { InMemoryCloudStore } from '../../dev/cloud/in-memory-cloud-store';

const decodeBatchOnce = memoize(decodeBatch);

/** Every record and tombstone of a device, without the columns that do not sync. */
export function readAllRecords({ database }: { database: Database }) {
  return database.read(async connection => {
    const purgedIds = await listPurgedIds(connection);
    const records: SyncRecord[] = [];
    for (const kind of RECORD_KINDS) {
      const table = RECORD_TABLES[kind];
      const rows = await connection.select({ id: table.id }).from(table);
      const ids = [...rows.map(({ id }) => id), ...purgedIds];
      for (const record of await listStoredRecords(connection, kind, ids)) {
        records.push(pick(record, ['kind', 'id', 'version', 'content']));
      }
    }
    return sortBy(records, ['id']);
  });
}

export async function readCloudRecords(
  { objects }: InMemoryCloudStore,
  keys = [...objects.keys()],
) {
  const batches = keys
    .filter(key => key.startsWith(BATCH_PREFIX) && objects.has(key))
    .map(key => decodeBatchOnce(objects.get(key)));
  return (await Promise.all(batches)).flat();
}
