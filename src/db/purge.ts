import { and, isNotNull, lte, or } from 'drizzle-orm';
import { chunk } from 'es-toolkit';
import type { RecordKind } from '@/domain/record';
import { isOneOf } from './conditions';
import type { Connection, Transaction } from './database';
import { RECORD_TABLES, ROWS_PER_INSERT } from './records';
import {
  categories,
  moments,
  people,
  photos,
  relations,
  tombstones,
} from './schema/records';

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
  for (const group of chunk(versions, ROWS_PER_INSERT)) {
    await transaction
      .insert(tombstones)
      .values(group.map(version => ({ ...version, kind })));
  }
  const purgedIds = versions.map(({ id }) => id);
  return kind === 'photo'
    ? purgedIds
    : dropDependentRecords(transaction, purgedIds);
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

async function dropDependentRecords(
  transaction: Transaction,
  ownerIds: string[],
): Promise<string[]> {
  for (const table of [categories, moments, people, relations]) {
    await transaction.delete(table).where(isOneOf(table.storyId, ownerIds));
  }
  await transaction
    .delete(relations)
    .where(
      or(
        isOneOf(relations.fromPersonId, ownerIds),
        isOneOf(relations.toPersonId, ownerIds),
      ),
    );
  const droppedPhotos = await transaction
    .delete(photos)
    .where(
      or(isOneOf(photos.storyId, ownerIds), isOneOf(photos.ownerId, ownerIds)),
    )
    .returning({ id: photos.id });
  return droppedPhotos.map(({ id }) => id);
}
