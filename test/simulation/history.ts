import { isEqual, keyBy } from 'es-toolkit';
import type { SyncRecord } from '@/domain/sync-record';

/** What the users did, recorded without the merge rules under test. */
export class History {
  /** Every state that a user's action produced. */
  readonly writtenRecords: SyncRecord[] = [];
  /** Titles that a user replaced on purpose, by editing them. */
  readonly editedTitles = new Set<string>();
  readonly restoredIds = new Set<string>();
  readonly purgedIds = new Set<string>();

  recordAction(before: SyncRecord[], after: SyncRecord[]) {
    const previousById = keyBy(before, record => record.id);
    for (const record of after) {
      const previous = previousById[record.id];
      if (isEqual(previous, record)) continue;
      if (!record.content) {
        this.purgedIds.add(record.id);
        continue;
      }
      this.writtenRecords.push(record);
      if (previous?.version.deletedAt && !record.version.deletedAt) {
        this.restoredIds.add(record.id);
      }
      if (previous?.content?.title !== record.content.title) {
        this.editedTitles.add(previous?.content?.title);
      }
    }
  }

  /** Sync purges records too, 30 days after their deletion. */
  recordPurges(records: SyncRecord[]) {
    for (const { id, content } of records) {
      if (!content) this.purgedIds.add(id);
    }
  }

  /** Whether any device ever purged the record, or a record that it belongs to. */
  wasPurged({ id, content }: SyncRecord) {
    return [
      id,
      content?.storyId,
      content?.ownerId,
      content?.fromPersonId,
      content?.toPersonId,
    ].some(ownerId => this.purgedIds.has(ownerId));
  }
}
