import { Mutex } from 'async-mutex';
import type { Database } from '@/db/database';
import {
  enqueueStaleEmbeddings,
  listEmbeddings,
  replaceEmbeddings,
  type EmbeddingRow,
} from '@/db/repositories/embeddings';
import { dequeueBatch, readQueueBatch } from '@/db/repositories/index-queue';
import type { MomentEmbedding } from '@/domain/search/similarity';
import type { Embedder } from '@/services/search';
import type { AppServices } from '../app-services';
import { throwIfCancelled } from '../cancellation';
import { embedMoment } from './embed-moment';
import { runBatches } from './run-batches';

const LOAD_PAGE_SIZE = 500;

type EmbeddingServices = Pick<AppServices, 'database' | 'embedder'>;

/** Keeps the stored embeddings current, and one story's in memory. */
class EmbeddingIndex {
  private readonly database: Database;
  private readonly embedder: Embedder;
  private readonly mutex = new Mutex();
  private isModelVersionChecked = false;
  private cache?: { storyId: string; embeddings: Map<string, MomentEmbedding> };

  constructor({ database, embedder }: EmbeddingServices) {
    this.database = database;
    this.embedder = embedder;
  }

  updateEmbeddings(signal?: AbortSignal): Promise<void> {
    return runBatches(
      () => this.mutex.runExclusive(() => this.embedNextBatch()),
      signal,
    );
  }

  async readEmbeddings(
    storyId: string,
    signal: AbortSignal,
  ): Promise<MomentEmbedding[]> {
    await this.updateEmbeddings(signal);
    throwIfCancelled(signal);
    return this.mutex.runExclusive(async () => {
      if (this.cache?.storyId !== storyId) {
        this.cache = { storyId, embeddings: await this.loadStory(storyId) };
      }
      return Array.from(this.cache.embeddings.values());
    });
  }

  private async embedNextBatch(): Promise<boolean> {
    const { database, embedder } = this;
    if (!this.isModelVersionChecked) {
      await database.write(transaction =>
        enqueueStaleEmbeddings(transaction, embedder.modelVersion),
      );
      this.isModelVersionChecked = true;
    }
    const batch = await database.read(connection =>
      readQueueBatch(connection, 'embeddings'),
    );
    if (!batch) return false;

    const rows: EmbeddingRow[] = [];
    for (const moment of batch.moments) {
      rows.push({
        momentId: moment.id,
        storyId: moment.storyId,
        modelVersion: embedder.modelVersion,
        vectors: await embedMoment(embedder, moment),
      });
    }
    await database.write(async transaction => {
      await replaceEmbeddings(transaction, batch.momentIds, rows);
      await dequeueBatch(transaction, batch);
    });
    this.updateCache(batch.momentIds, rows);
    return true;
  }

  private updateCache(momentIds: string[], rows: EmbeddingRow[]): void {
    for (const momentId of momentIds) this.cache?.embeddings.delete(momentId);
    for (const { momentId, storyId, vectors } of rows) {
      if (vectors.length > 0 && storyId === this.cache?.storyId) {
        this.cache.embeddings.set(momentId, { momentId, vectors });
      }
    }
  }

  private async loadStory(
    storyId: string,
  ): Promise<Map<string, MomentEmbedding>> {
    const filter = { storyId, modelVersion: this.embedder.modelVersion };
    const embeddings = new Map<string, MomentEmbedding>();
    let afterMomentId = '';
    await runBatches(async () => {
      const page = await this.database.read(connection =>
        listEmbeddings(connection, filter, {
          afterMomentId,
          limit: LOAD_PAGE_SIZE,
        }),
      );
      for (const embedding of page) {
        embeddings.set(embedding.momentId, embedding);
        afterMomentId = embedding.momentId;
      }
      return page.length === LOAD_PAGE_SIZE;
    });
    return embeddings;
  }
}

const indexes = new WeakMap<Database, EmbeddingIndex>();

/** Each database has one index, so that every update is applied to its cache. */
export function getEmbeddingIndex(services: EmbeddingServices): EmbeddingIndex {
  const index = indexes.get(services.database) ?? new EmbeddingIndex(services);
  indexes.set(services.database, index);
  return index;
}
