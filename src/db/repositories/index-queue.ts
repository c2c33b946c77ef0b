import { and, desc, eq, inArray, isNull, sql, type SQL } from 'drizzle-orm';
import type { Moment } from '@/domain/moment';
import { isOneOf } from '../conditions';
import type { Connection, Transaction } from '../database';
import {
  categories,
  moments,
  narrations,
  people,
  photos,
  stories,
} from '../schema/records';
import { indexQueue, type IndexName } from '../schema/search';
import {
  appendAttachedTexts,
  readTaggedPeople,
  type TaggedPerson,
} from './search';

/** The tables whose triggers fill the queue. */
export const INDEXED_TABLES = [
  moments,
  categories,
  people,
  stories,
  narrations,
  photos,
];

/** Small enough that a batch delays neither a save nor a keystroke. */
const BATCH_SIZE = 25;

/** Its `text` includes its narrations and captions. */
export type IndexedMoment = Moment & {
  deletedAt: number | null;
  categoryName: string | null;
  people: TaggedPerson[];
};

export interface QueueBatch {
  queueIds: number[];
  momentIds: string[];
  /** Those of `momentIds` that are neither deleted nor purged. */
  moments: IndexedMoment[];
}

/** Runs before every keyword search, so it is plain SQL, which is quicker to build. */
export async function isQueueEmpty(
  connection: Connection,
  indexName: IndexName,
): Promise<boolean> {
  const rows = await connection.values(
    sql`select 1 from ${indexQueue} where index_name = ${indexName} limit 1`,
  );
  return rows.length === 0;
}

/** Reads the newest entries, so that an edit does not wait behind a bulk import. */
export async function readQueueBatch(
  connection: Connection,
  indexName: IndexName,
): Promise<QueueBatch | null> {
  const entries = await connection
    .select({ id: indexQueue.id, momentId: indexQueue.momentId })
    .from(indexQueue)
    .where(eq(indexQueue.indexName, indexName))
    .orderBy(desc(indexQueue.id))
    .limit(BATCH_SIZE);
  if (entries.length === 0) return null;
  const momentIds = entries.map(entry => entry.momentId);
  return {
    queueIds: entries.map(entry => entry.id),
    momentIds,
    moments: await listIndexedMoments(connection, momentIds),
  };
}

export async function dequeueBatch(
  transaction: Transaction,
  batch: QueueBatch,
): Promise<void> {
  await transaction
    .delete(indexQueue)
    .where(inArray(indexQueue.id, batch.queueIds));
}

/** Queues the moments that match `condition`. */
export async function enqueueMoments(
  transaction: Transaction,
  indexName: IndexName,
  condition: SQL | undefined,
): Promise<void> {
  await transaction.run(sql`
    insert or replace into ${indexQueue} (index_name, moment_id)
    select ${indexName}, ${moments.id} from ${moments} where ${condition}`);
}

export async function clearQueue(
  transaction: Transaction,
  indexName: IndexName,
): Promise<void> {
  await transaction
    .delete(indexQueue)
    .where(eq(indexQueue.indexName, indexName));
}

async function listIndexedMoments(
  connection: Connection,
  momentIds: string[],
): Promise<IndexedMoment[]> {
  const rows = await connection
    .select({ moment: moments, categoryName: categories.name })
    .from(moments)
    .leftJoin(
      categories,
      and(eq(categories.id, moments.categoryId), isNull(categories.deletedAt)),
    )
    .where(and(isOneOf(moments.id, momentIds), isNull(moments.deletedAt)));
  const taggedPeople = await readTaggedPeople(connection, momentIds);
  return appendAttachedTexts(
    connection,
    rows.map(({ moment, categoryName }) => ({
      ...moment,
      categoryName,
      people: taggedPeople[moment.id] ?? [],
    })),
  );
}
