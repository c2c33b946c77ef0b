// These tables belong to the device, and can be rebuilt from the records. The
// search_triggers migration adds the FTS5 table and fills the queue.
import {
  index,
  integer,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core';
import { bytes } from './columns';

export type IndexName = 'keywords' | 'embeddings' | 'system';

/** The moments whose entry in an index is out of date. */
export const indexQueue = sqliteTable(
  'index_queue',
  {
    /** Never reused: a moment that changes while it is being indexed gets a new row. */
    id: integer().primaryKey({ autoIncrement: true }),
    indexName: text().$type<IndexName>().notNull(),
    momentId: text().notNull(),
  },
  table => [
    index('index_queue_order').on(table.indexName, table.id),
    uniqueIndex('index_queue_moment').on(table.momentId, table.indexName),
  ],
);

/** Maps each row of the FTS5 table `keyword_index` to its moment. */
export const keywordDocuments = sqliteTable('keyword_documents', {
  id: integer().primaryKey(),
  momentId: text().notNull().unique(),
  storyId: text().notNull(),
});

export const embeddings = sqliteTable(
  'embeddings',
  {
    momentId: text().primaryKey(),
    storyId: text().notNull(),
    modelVersion: text().notNull(),
    /** The vectors of the moment and its passages, or null when the model knows no word of the moment. */
    vector: bytes(),
  },
  table => [
    index('embeddings_story').on(
      table.storyId,
      table.modelVersion,
      table.momentId,
    ),
  ],
);
