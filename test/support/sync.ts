import { memoize, sortBy } from 'es-toolkit';
import type { Connection, Database } from '@/db/database';
import { RECORD_TABLES } from '@/db/record-tables';
import { listStoredRecords } from '@/db/repositories/sync-records';
import { tombstones } from '@/db/schema/records';
import { RECORD_KINDS } from '@/domain/record';
import { decodeBatch } from '@/lib/sync/batch-format';
import { BATCH_PREFIX } from '@/lib/sync/object-keys';
import type { InMemoryCloudStore } from '../../dev/cloud/in-memory-cloud-store';

const decodeBatchOnce = memoize(decodeBatch);

/** Every undamaged record and tombstone of a device, without the columns that do not sync. */
export function readAllRecords({ database }: { database: Database }) {
  return database.read(selectAllRecords);
}

export async function selectAllRecords(connection: Connection) {
  const keys = await connection
    .select({ kind: tombstones.kind, id: tombstones.id })
    .from(tombstones);
  for (const kind of RECORD_KINDS) {
    const table = RECORD_TABLES[kind];
    const rows = await connection.select({ id: table.id }).from(table);
    keys.push(...rows.map(({ id }) => ({ kind, id })));
  }
  const stored = await listStoredRecords(connection, keys);
  const records = stored.map(({ record }) => record);
  return sortBy(records, ['id']);
}

export async function readCloudRecords(
  { objects }: InMemoryCloudStore,
  keys = [...objects.keys()],
) {
  const batches = keys
    .filter(key => key.startsWith(BATCH_PREFIX) && objects.has(key))
    .map(key => decodeBatchOnce(objects.get(key)));
  return (await Promise.all(batches)).flatMap(({ records }) => records);
}
