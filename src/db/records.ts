// The one write path for records. It maintains the columns that sync compares.
import { and, eq, isNotNull, isNull, sql } from 'drizzle-orm';
import { chunk, keyBy } from 'es-toolkit';
import type { AttachmentStatus } from '@/domain/attachment';
import type { RecordKind } from '@/domain/record';
import type { RecordContents } from '@/domain/record-kinds';
import {
  createRecord,
  editRecord,
  editRecordImplicitly,
  type RecordEdit,
} from '@/domain/sync/edit-record';
import {
  createImplicitRevision,
  createRevision,
  EMPTY_HISTORY,
  type Revision,
} from '@/domain/sync/record-version';
import type { ContentRecord } from '@/domain/sync/sync-record';
import { isOneOf } from './conditions';
import { failsChecksum, preferCloudCopy } from './damaged-rows';
import type { Transaction } from './database';
import { RECORD_TABLES, type RecordTable } from './record-tables';
import { UNSYNCED } from './repositories/batch-keys';
import { listRecordRows, selectRecordRows } from './repositories/record-rows';
import { removeTombstones } from './repositories/tombstones';

type NewContent<Kind extends RecordKind> = RecordContents[Kind] & {
  status?: AttachmentStatus;
};

type Changes<Kind extends RecordKind> = Partial<
  Omit<RecordContents[Kind], 'id'>
>;

/** Keeps one statement under SQLite's limit of 32,766 parameters. */
const ROWS_PER_INSERT = 500;

export function insertRecords<Kind extends RecordKind>(
  transaction: Transaction,
  kind: Kind,
  contents: NewContent<Kind>[],
): Promise<void> {
  const time = transaction.clock.getTime();
  return insertRows(transaction, kind, contents, () =>
    createRevision(EMPTY_HISTORY, time),
  );
}

/** For records that another device may derive too, under the same ids. They lose to any edit of its copies. */
export function insertRecordsImplicitly<Kind extends RecordKind>(
  transaction: Transaction,
  kind: Kind,
  contents: NewContent<Kind>[],
): Promise<void> {
  return insertRows(transaction, kind, contents, () =>
    createImplicitRevision(createRevision(EMPTY_HISTORY, 0)),
  );
}

/**
 * Each value that differs from the stored one beats other devices' earlier
 * edits of that field, so `changes` must hold only what the user changed.
 */
export function updateRecords<Kind extends RecordKind>(
  transaction: Transaction,
  kind: Kind,
  ids: string[],
  changes: Changes<Kind>,
): Promise<void> {
  return writeEdits(transaction, kind, ids, record =>
    editRecord(record, changes, transaction.clock.getTime()),
  );
}

/** For a change that only follows from another. It loses to any other device's edit of the field. */
export function updateRecordsImplicitly<Kind extends RecordKind>(
  transaction: Transaction,
  kind: Kind,
  ids: string[],
  changes: Changes<Kind>,
): Promise<void> {
  return writeEdits(transaction, kind, ids, record =>
    editRecordImplicitly(record, changes),
  );
}

/** For an edit that another device may derive too. It beats an implicit insert, and loses to a later edit by the user. */
export function updateDerivedRecords<Kind extends RecordKind>(
  transaction: Transaction,
  kind: Kind,
  ids: string[],
  changes: Changes<Kind>,
): Promise<void> {
  return writeEdits(transaction, kind, ids, record =>
    editRecord(record, changes, 0),
  );
}

/** Marks records as deleted. Their content stays until it is purged. */
export function deleteRecords(
  transaction: Transaction,
  kind: RecordKind,
  ids: string[],
): Promise<void> {
  return setDeletedAt(transaction, kind, ids, transaction.clock.getTime());
}

export function restoreRecords(
  transaction: Transaction,
  kind: RecordKind,
  ids: string[],
): Promise<void> {
  return setDeletedAt(transaction, kind, ids, null);
}

async function insertRows(
  transaction: Transaction,
  kind: RecordKind,
  contents: RecordContents[RecordKind][],
  createBase: () => Revision,
): Promise<void> {
  const table: RecordTable = RECORD_TABLES[kind];
  // Saving from an open editor can bring back a record that sync has just purged.
  const ids = contents.map(({ id }) => id);
  const tombstonesById = keyBy(
    await removeTombstones(transaction, ids),
    ({ id }) => id,
  );
  for (const group of chunk(contents, ROWS_PER_INSERT)) {
    const rows = group.map(content => ({
      ...createRecord(kind, content, createBase(), tombstonesById[content.id]),
      ...UNSYNCED,
      deletionSeenAt: null,
    }));
    await transaction.insert(table).values(rows);
  }
}

async function writeEdits(
  transaction: Transaction,
  kind: RecordKind,
  ids: string[],
  createEdit: (record: ContentRecord) => RecordEdit | null,
): Promise<void> {
  const table = RECORD_TABLES[kind];
  for (const row of await listRecordRows(transaction, kind, ids)) {
    const { record } = row;
    const edit = createEdit(record);
    if (!edit) continue;
    await transaction
      .update(table)
      .set({ ...edit.values, history: edit.history, ...UNSYNCED })
      .where(eq(table.id, record.id));
    if (failsChecksum(row)) {
      await preferCloudCopy(transaction, record, edit.history);
    }
  }
}

async function setDeletedAt(
  transaction: Transaction,
  kind: RecordKind,
  ids: string[],
  deletedAt: number | null,
): Promise<void> {
  if (ids.length === 0) return;
  const table = RECORD_TABLES[kind];
  const isChanging = and(
    isOneOf(table.id, ids),
    deletedAt === null ? isNotNull(table.deletedAt) : isNull(table.deletedAt),
  );
  const rows = await selectRecordRows(transaction, kind, isChanging);
  for (const { record } of rows.filter(failsChecksum)) {
    await preferCloudCopy(transaction, record);
  }
  await transaction
    .update(table)
    .set({
      deletedAt,
      deletionSeenAt: deletedAt,
      deletionCount: sql`${table.deletionCount} + 1`,
      ...UNSYNCED,
    })
    .where(isChanging);
}
