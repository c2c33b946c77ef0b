import { and, eq, gt, inArray, isNotNull, ne, sql } from 'drizzle-orm';
import { range } from 'es-toolkit';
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
  /** Empty when the model knows no word of the moment. */
  vectors: Int8Array[];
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
    rows.map(({ vectors, ...row }) => ({
      ...row,
      vector: encodeVectors(vectors),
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
      vectors: sql`${embeddings.vector}`.mapWith(decodeVectors),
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

/** Layout: one byte with the dimension count, then each vector's components. */
function encodeVectors(vectors: Int8Array[]): Uint8Array | null {
  const dimensionCount = vectors[0]?.length;
  if (dimensionCount === undefined) return null;
  const bytes = new Uint8Array(1 + vectors.length * dimensionCount);
  bytes[0] = dimensionCount;
  vectors.forEach((vector, index) =>
    bytes.set(vector, 1 + index * dimensionCount),
  );
  return bytes;
}

function decodeVectors(blob: Uint8Array | ArrayBuffer): Int8Array[] {
  const bytes = new Uint8Array(blob);
  const [dimensionCount = 0] = bytes;
  return range(1, bytes.length, dimensionCount).map(
    offset => new Int8Array(bytes.buffer, offset, dimensionCount),
  );
}
