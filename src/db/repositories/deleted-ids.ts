import { and, eq, isNotNull, isNull, notInArray } from 'drizzle-orm';
import type { RecordKind } from '@/domain/record';
import type { Connection } from '../database';
import { RECORD_TABLES } from '../record-tables';
import { relations } from '../schema/records';

/** Lists the ids of the records that are deleted but not purged, except people who were merged into another. */
export async function listDeletedIds(
  connection: Connection,
  kind: RecordKind,
): Promise<string[]> {
  const table = RECORD_TABLES[kind];
  const mergedPersonIds = connection
    .select({ id: relations.toPersonId })
    .from(relations)
    .where(and(eq(relations.kind, 'standIn'), isNull(relations.deletedAt)));
  const rows = await connection
    .select({ id: table.id })
    .from(table)
    .where(
      and(isNotNull(table.deletedAt), notInArray(table.id, mergedPersonIds)),
    );
  return rows.map(({ id }) => id);
}
