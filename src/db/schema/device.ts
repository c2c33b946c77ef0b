// These tables belong to the device and do not sync.
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { stories } from './records';

export const settings = sqliteTable('settings', {
  key: text().primaryKey(),
  json: text().notNull(),
});

export const drafts = sqliteTable('drafts', {
  /** The id that the moment has, or will have once saved. A trigger deletes a purged moment's draft. */
  momentId: text().primaryKey(),
  storyId: text()
    .notNull()
    .references(() => stories.id, { onDelete: 'cascade' }),
  form: text({ mode: 'json' }).notNull(),
  /** Keeps the files of these photos from being cleaned up as unreferenced. */
  photoIds: text({ mode: 'json' }).$type<string[]>().notNull(),
  updatedAt: integer().notNull(),
});

/**
 * The photos whose files may be deleted. An import adds its row before it writes a file.
 * Triggers add one when a photo's row is deleted, and remove it when the row is inserted.
 */
export const fileDeletions = sqliteTable('file_deletions', {
  photoId: text().primaryKey(),
  dueAt: integer().notNull(),
});

/** A trigger adds a row for each new tombstone. It stays until no copy of the content is left. */
export const pendingErasures = sqliteTable('pending_erasures', {
  id: integer().primaryKey({ autoIncrement: true }),
});

/** Triggers delete the drafts of a purged narration or moment. */
export const narrationDrafts = sqliteTable('narration_drafts', {
  /** The id that the narration has, or will have once saved. */
  narrationId: text().primaryKey(),
  momentId: text().notNull(),
  form: text({ mode: 'json' }).notNull(),
  updatedAt: integer().notNull(),
});
