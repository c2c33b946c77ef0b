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
import { createResidualTombstone, type SyncRecord } from '@/domain/sync-record';
import { isOneOf } from './conditions';
import type { Connection, Transaction } from './database';
import { RECORD_TABLES } from './records';
import { updateAllAppliedBatches } from './repositories/applied-batches';
import { listStoredRecords } from './repositories/sync-records';
import { replaceTombstones } from './repositories/tombstones';
import {
  categories,
  moments,
  people,
  photos,
  relations,
  tombstones,
} from './schema/records';

/** For each kind, the columns that `getOwnerIds` reads. */
const OWNER_COLUMNS: [RecordKind, SQLWrapper[]][] = [
  ['category', [categories.storyId]],
  ['moment', [moments.storyId]],
  ['person', [people.storyId]],
  [
    'relation',
    [relations.storyId, relations.fromPersonId, relations.toPersonId],
  ],
  ['photo', [photos.storyId, photos.ownerId]],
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
  const droppedRecords = await dropDependentRecords(transaction);
  return droppedRecords
    .filter(record => record.kind === 'photo')
    .map(({ id }) => id);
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

/** Drops every record that belongs to a purged one, and returns those records. */
export async function dropDependentRecords(
  transaction: Transaction,
): Promise<SyncRecord[]> {
  const recordGroups: SyncRecord[][] = [];
  for (const [kind, ownerColumns] of OWNER_COLUMNS) {
    const table = RECORD_TABLES[kind];
    const rows = await transaction
      .select({ id: table.id })
      .from(table)
      .where(or(...ownerColumns.map(isPurged)));
    const ids = rows.map(({ id }) => id);
    if (ids.length === 0) continue;
    recordGroups.push(await dropRecords(transaction, kind, ids));
  }
  return recordGroups.flat();
}

async function dropRecords(
  transaction: Transaction,
  kind: RecordKind,
  ids: string[],
): Promise<SyncRecord[]> {
  const table = RECORD_TABLES[kind];
  const records = await listStoredRecords(transaction, kind, ids);
  await transaction.delete(table).where(isOneOf(table.id, ids));
  await replaceTombstones(
    transaction,
    records
      .flatMap(record => createResidualTombstone(record) ?? [])
      .map(({ id, version }) => ({ ...version, id, kind, batchKey: null })),
  );
  return records;
}

function isPurged(idColumn: SQLWrapper): SQL {
  return sql`${idColumn} in (select ${tombstones.id} from ${tombstones})`;
}
