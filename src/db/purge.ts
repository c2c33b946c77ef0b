import {
  and,
  isNotNull,
  lte,
  or,
  sql,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import type { RecordKind } from '@/domain/record';
import { isOneOf } from './conditions';
import type { Connection, Transaction } from './database';
import { RECORD_TABLES, type RecordTable } from './records';
import { updateAllAppliedBatches } from './repositories/applied-batches';
import { replaceTombstones } from './repositories/tombstones';
import {
  categories,
  moments,
  people,
  photos,
  relations,
  tombstones,
} from './schema/records';

/** For each table, the columns that name a record which its rows belong to. */
const OWNER_COLUMNS: [RecordTable, SQLWrapper[]][] = [
  [categories, [categories.storyId]],
  [moments, [moments.storyId]],
  [people, [people.storyId]],
  [
    relations,
    [relations.storyId, relations.fromPersonId, relations.toPersonId],
  ],
  [photos, [photos.storyId, photos.ownerId]],
];

/**
 * Replaces deleted records with tombstones, and drops what belongs to them.
 * Returns the ids of the photos whose files are no longer needed.
 */
export async function purgeRecords(
  transaction: Transaction,
  kind: RecordKind,
  ids: string[],
): Promise<string[]> {
  const table = RECORD_TABLES[kind];
  const versions = await transaction
    .delete(table)
    .where(and(isOneOf(table.id, ids), isNotNull(table.deletedAt)))
    .returning({
      id: table.id,
      updatedAt: table.updatedAt,
      revisionId: table.revisionId,
      deletedAt: table.deletedAt,
      deletionCount: table.deletionCount,
    });
  if (versions.length === 0) return [];

  await replaceTombstones(
    transaction,
    versions.map(version => ({ ...version, kind, batchKey: null })),
  );
  // Any batch may hold an earlier state of these records.
  await updateAllAppliedBatches(transaction, { holdsPurgedContent: true });
  if (kind === 'photo') return versions.map(({ id }) => id);
  return (await dropDependentRecords(transaction)).photoIds;
}

/** Lists the records whose deletion this device first saw at or before `time`. */
export async function listIdsDeletedBefore(
  connection: Connection,
  kind: RecordKind,
  time: number,
): Promise<string[]> {
  const table = RECORD_TABLES[kind];
  const rows = await connection
    .select({ id: table.id })
    .from(table)
    .where(lte(table.deletionSeenAt, time));
  return rows.map(({ id }) => id);
}

/** Drops every record that belongs to a purged one, and leaves no tombstone for it. */
export async function dropDependentRecords(
  transaction: Transaction,
): Promise<{ recordIds: string[]; photoIds: string[] }> {
  const idsByTable = new Map<RecordTable, string[]>();
  for (const [table, ownerColumns] of OWNER_COLUMNS) {
    const rows = await transaction
      .select({ id: table.id })
      .from(table)
      .where(or(...ownerColumns.map(isPurged)));
    if (rows.length === 0) continue;
    const ids = rows.map(({ id }) => id);
    await transaction.delete(table).where(isOneOf(table.id, ids));
    idsByTable.set(table, ids);
  }
  return {
    recordIds: [...idsByTable.values()].flat(),
    photoIds: idsByTable.get(photos) ?? [],
  };
}

function isPurged(idColumn: SQLWrapper): SQL {
  return sql`${idColumn} in (select ${tombstones.id} from ${tombstones})`;
}
