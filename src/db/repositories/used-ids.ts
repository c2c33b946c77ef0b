import type { RecordKind } from '@/domain/record';
import type { Connection } from '../database';
import { RECORD_TABLES } from '../record-tables';
import { listPurgedIds } from './tombstones';

/** Returns the id of every row of `kinds`, deleted or not, and of every tombstone. */
export async function readUsedIds(
  connection: Connection,
  kinds: readonly RecordKind[],
): Promise<Set<string>> {
  const ids = new Set(await listPurgedIds(connection));
  for (const kind of kinds) {
    const table = RECORD_TABLES[kind];
    const rows = await connection.select({ id: table.id }).from(table);
    rows.forEach(({ id }) => ids.add(id));
  }
  return ids;
}
