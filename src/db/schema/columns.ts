import { customType, integer, text } from 'drizzle-orm/sqlite-core';

/** A blob arrives as an ArrayBuffer on the phone and as a Uint8Array in Node. */
export const bytes = customType<{
  data: Uint8Array;
  driverData: Uint8Array | ArrayBuffer;
}>({
  dataType: () => 'blob',
  fromDriver: value => new Uint8Array(value),
});

/** Written only by db/records.ts, and by sync when it merges a record. */
export const versionColumns = {
  id: text().primaryKey(),
  updatedAt: integer().notNull(),
  revisionId: text().notNull(),
  deletedAt: integer(),
  deletionCount: integer().notNull(),
  /** Device only: the cloud batch that holds exactly this state, if any. */
  batchKey: text(),
};

export const recordColumns = {
  ...versionColumns,
  /** Device only: when this device first saw the deletion, by its own clock. */
  deletionSeenAt: integer(),
};
