import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The cloud's batches that this device has merged or written. It does not sync. */
export const appliedBatches = sqliteTable('applied_batches', {
  key: text().primaryKey(),
  appliedAt: integer().notNull(),
  holdsPurgedContent: integer({ mode: 'boolean' }).notNull().default(false),
  /** Set by compaction, which deletes the batch once its records are rewritten. */
  isObsolete: integer({ mode: 'boolean' }).notNull().default(false),
});
