import { and, eq, gt, inArray, isNotNull, ne, sql } from 'drizzle-orm';
import type { MomentEmbedding } from '@/domain/search/similarity';
import { isOneOf } from '../conditions';
import type { Connection, Transaction } from '../database';
import { moments } from '../schema/records';
import { embeddings } from '../schema/search';
import { enqueueMoments } from './index-queue';

export interface EmbeddingRow {
  momentId: string;
  storyId: string;
  modelVersion: string;
  vector: Float32Array | null;
}

/** Deletes the embeddings of `momentIds`, and stores `rows`. */
export async function replaceEmbeddings(
  transaction: Transaction,
  momentIds: string[],
  rows: EmbeddingRow[],
): Promise<void> {
  await transaction
    .delete(embeddings)
    .where(isOneOf(embeddings.momentId, momentIds));
  if (rows.length === 0) return;
  await transaction.insert(embeddings).values(
    rows.map(({ vector, ...row }) => ({
      ...row,
      vector: vector && new Uint8Array(vector.slice().buffer),
    })),
  );
}

/** Queues the moments that another version of the model embedded. */
export function enqueueStaleEmbeddings(
  transaction: Transaction,
  modelVersion: string,
): Promise<void> {
  const staleIds = transaction
    .select({ momentId: embeddings.momentId })
    .from(embeddings)
    .where(ne(embeddings.modelVersion, modelVersion));
  return enqueueMoments(
    transaction,
    'embeddings',
    inArray(moments.id, staleIds),
  );
}

/** Lists one page of a story's embeddings, in order of moment id. */
export function listEmbeddings(
  connection: Connection,
  filter: { storyId: string; modelVersion: string },
  page: { afterMomentId: string; limit: number },
): Promise<MomentEmbedding[]> {
  return connection
    .select({
      momentId: embeddings.momentId,
      vector: sql`${embeddings.vector}`.mapWith(decodeVector),
    })
    .from(embeddings)
    .where(
      and(
        eq(embeddings.storyId, filter.storyId),
        eq(embeddings.modelVersion, filter.modelVersion),
        gt(embeddings.momentId, page.afterMomentId),
        isNotNull(embeddings.vector),
      ),
    )
    .orderBy(embeddings.momentId)
    .limit(page.limit);
}

/** Copies a Uint8Array, whose offset in its buffer may not be a multiple of 4. */
function decodeVector(blob: Uint8Array | ArrayBuffer): Float32Array {
  return new Float32Array(new Uint8Array(blob).buffer);
}
