import { customType, integer, text } from 'drizzle-orm/sqlite-core';
import type { EditHistory } from '@/domain/sync/record-version';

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
  deletedAt: integer(),
  deletionCount: integer().notNull(),
  history: text({ mode: 'json' }).$type<EditHistory>().notNull(),
  /** Device only: the cloud batch that holds exactly this state, if any. */
  batchKey: text(),
  /** Device only: of this state as a batch held it. Any edit empties it. */
  rowChecksum: text(),
};

export const recordColumns = {
  ...versionColumns,
  /** Device only: when this device first saw the deletion, by its own clock. */
  deletionSeenAt: integer(),
};
