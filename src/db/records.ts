// The one write path for records. It maintains the columns that sync compares.
import { and, eq, isNotNull, isNull, sql, type SQL } from 'drizzle-orm';
import { chunk } from 'es-toolkit';
import { v4 as createUuid } from 'uuid';
import type { Category } from '@/domain/category';
import type { Moment } from '@/domain/moment';
import type { Person, Relation } from '@/domain/person';
import type { Photo, PhotoStatus } from '@/domain/photo';
import type { RecordKind } from '@/domain/record';
import type { Story } from '@/domain/story';
import { isOneOf } from './conditions';
import type { Transaction } from './database';
import { removeTombstones } from './repositories/tombstones';
import {
  categories,
  moments,
  people,
  photos,
  relations,
  stories,
} from './schema/records';

export const RECORD_TABLES = {
  story: stories,
  category: categories,
  moment: moments,
  person: people,
  relation: relations,
  photo: photos,
};

export type RecordTable = (typeof RECORD_TABLES)[RecordKind];

interface RecordContent {
  story: Story;
  category: Category;
  moment: Moment;
  person: Person;
  relation: Relation;
  photo: Photo & { status?: PhotoStatus };
}

/** Keeps one statement under SQLite's limit of 32,766 parameters. */
const ROWS_PER_INSERT = 500;

export async function insertRecords<Kind extends RecordKind>(
  transaction: Transaction,
  kind: Kind,
  contents: RecordContent[Kind][],
): Promise<void> {
  const table: RecordTable = RECORD_TABLES[kind];
  const version = {
    updatedAt: transaction.clock.getTime(),
    revisionId: createUuid(),
    deletedAt: null,
    deletionCount: 0,
    deletionSeenAt: null,
    batchKey: null,
  };
  for (const group of chunk<RecordContent[RecordKind]>(
    contents,
    ROWS_PER_INSERT,
  )) {
    await transaction
      .insert(table)
      .values(group.map(content => ({ ...content, ...version })));
  }
  // Saving from an open editor can bring back a record that sync has just purged.
  const ids = contents.map(({ id }) => id);
  for (const tombstone of await removeTombstones(transaction, ids)) {
    await transaction
      .update(table)
      .set({
        deletionCount: tombstone.deletionCount + 1,
        updatedAt: Math.max(version.updatedAt, tombstone.updatedAt + 1),
      })
      .where(eq(table.id, tombstone.id));
  }
}

export async function updateRecords<Kind extends RecordKind>(
  transaction: Transaction,
  kind: Kind,
  ids: string[],
  changes: Partial<Omit<RecordContent[Kind], 'id'>>,
): Promise<void> {
  const table: RecordTable = RECORD_TABLES[kind];
  await transaction
    .update(table)
    .set({ ...changes, ...createNextVersion(transaction, table) })
    .where(isOneOf(table.id, ids));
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

async function setDeletedAt(
  transaction: Transaction,
  kind: RecordKind,
  ids: string[],
  deletedAt: number | null,
): Promise<void> {
  if (ids.length === 0) return;
  const table = RECORD_TABLES[kind];
  const isChanging =
    deletedAt === null ? isNotNull(table.deletedAt) : isNull(table.deletedAt);
  await transaction
    .update(table)
    .set({
      ...createNextVersion(transaction, table),
      deletedAt,
      deletionSeenAt: deletedAt,
      deletionCount: sql`${table.deletionCount} + 1`,
    })
    .where(and(isOneOf(table.id, ids), isChanging));
}

/** An edit is later than the version that it edits, whatever the clock says. */
function createNextVersion(
  transaction: Transaction,
  table: RecordTable,
): { updatedAt: SQL; revisionId: string; batchKey: null } {
  return {
    updatedAt: sql`max(${transaction.clock.getTime()}, ${table.updatedAt} + 1)`,
    revisionId: createUuid(),
    batchKey: null,
  };
}
