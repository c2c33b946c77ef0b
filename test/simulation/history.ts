import { isEqual, keyBy, pick, union } from 'es-toolkit';
import type { SyncRecord } from '@/domain/sync/sync-record';
import { DAMAGED_TITLE } from './damage';

const DATE_FIELDS = ['startDate', 'endDate', 'precision', 'isApproximate'];
const TEXT_FIELDS = ['title', 'text', 'name', 'note', 'caption'];

/** The values that merge separately, stated here without the kind descriptions under test. */
export function readFields({ content }: SyncRecord): Record<string, unknown> {
  return {
    ...pick(content, [
      ...TEXT_FIELDS,
      'place',
      'categoryId',
      'birth',
      'listLabel',
      'order',
    ]),
    dates: pick(content, DATE_FIELDS),
    ...Object.fromEntries(
      (content.personIds ?? []).map(id => [`tag ${id}`, true]),
    ),
  };
}

/** The texts of a moment, a person, a photo or a replaced wording. */
export function listTexts({ kind, content }: SyncRecord): string[] {
  if (!content || kind === 'story' || kind === 'category') return [];
  return TEXT_FIELDS.map(field => content[field]).filter(Boolean);
}

function listOwnIds({ id, content }: SyncRecord) {
  return [
    id,
    content?.storyId,
    content?.ownerId,
    content?.momentId,
    content?.photoId,
    content?.fromPersonId,
    content?.toPersonId,
  ];
}

/** What the users did, recorded without the merge rules under test. */
export class History {
  /** Every state that a user's action produced. */
  readonly writtenRecords: SyncRecord[] = [];
  /** Every change to a field of an existing record, in order. */
  readonly fieldChanges: {
    device: unknown;
    id: string;
    field: string;
    value: unknown;
  }[] = [];
  /** The damaged text, texts that a user replaced, and texts and ids that a device held when it purged them. */
  readonly discardedValues = new Set([DAMAGED_TITLE]);
  readonly restoredIds = new Set<string>();
  private readonly purgedIds = new Set<string>();

  recordAction(device: unknown, before: SyncRecord[], after: SyncRecord[]) {
    const previousById = keyBy(before, record => record.id);
    for (const record of after) {
      const previous = previousById[record.id];
      if (!record.content || isEqual(previous, record)) continue;
      this.writtenRecords.push(record);
      if (previous?.version.deletedAt && !record.version.deletedAt) {
        this.restoredIds.add(record.id);
      }
      if (previous?.content) this.recordEdit(device, previous, record);
    }
  }

  /** `before` holds the device's records just before it purged `ids`. */
  recordPurge(before: SyncRecord[], ids: string[]) {
    for (const id of ids) this.purgedIds.add(id);
    for (const record of before) {
      if (!record.content || !listOwnIds(record).some(id => ids.includes(id)))
        continue;
      for (const value of [record.id, ...listTexts(record)]) {
        this.discardedValues.add(value);
      }
    }
  }

  /** Whether any device ever purged the record, or a record that it belongs to. */
  wasPurged(record: SyncRecord) {
    return listOwnIds(record).some(id => this.purgedIds.has(id));
  }

  private recordEdit(
    device: unknown,
    previous: SyncRecord,
    record: SyncRecord,
  ) {
    const [oldFields, newFields] = [readFields(previous), readFields(record)];
    for (const field of union(Object.keys(oldFields), Object.keys(newFields))) {
      if (isEqual(oldFields[field], newFields[field])) continue;
      this.fieldChanges.push({
        device,
        id: record.id,
        field,
        value: newFields[field],
      });
      if (TEXT_FIELDS.includes(field))
        this.discardedValues.add(oldFields[field]);
    }
  }
}
