import { isEqual, uniq } from 'es-toolkit';
import type { EnableWinsFlag } from '../enable-wins-flag';
import type { RecordKind } from '../record';
import {
  getContentFlag,
  getOwnerIds,
  type Fields,
  type RecordContents,
} from '../record-kinds';
import { EMPTY_HISTORY, type RecordVersion } from './record-version';

/** A record of any kind that has its content. */
export interface ContentRecord {
  kind: RecordKind;
  id: string;
  version: RecordVersion;
  content: Fields;
}

/** What remains of a record that was purged, or dropped with its owner. */
export interface Tombstone {
  kind: RecordKind;
  id: string;
  version: RecordVersion;
  content: null;
  /** Keeps a stale copy of the record from returning without its flag. */
  flag: EnableWinsFlag;
  ownerIds: string[];
}

export type TypedRecord = {
  [Kind in RecordKind]: ContentRecord & {
    kind: Kind;
    content: RecordContents[Kind];
  };
}[RecordKind];

/** A record as devices exchange it. */
export type SyncRecord = TypedRecord | Tombstone;

export function getFlag(record: ContentRecord | Tombstone): EnableWinsFlag {
  return record.content
    ? getContentFlag(record.kind, record.content)
    : record.flag;
}

export function listOwnerIds(record: ContentRecord | Tombstone): string[] {
  return record.content
    ? getOwnerIds(record.kind, record.content)
    : record.ownerIds;
}

/** A record with several owners is listed under each. */
export function groupByOwnerId<State extends ContentRecord | Tombstone>(
  records: State[],
): Map<string, State[]> {
  const groups = new Map<string, State[]>();
  for (const record of records) {
    for (const ownerId of listOwnerIds(record)) {
      const group = groups.get(ownerId) ?? [];
      group.push(record);
      groups.set(ownerId, group);
    }
  }
  return groups;
}

/** Discards the content and its revisions. Any copy of the content still beats the result. */
export function toTombstone(record: ContentRecord | Tombstone): Tombstone {
  const { kind, id, version } = record;
  const { purgedEditIds, purgedDeletionCount } = version.history;
  const history = { ...EMPTY_HISTORY, purgedEditIds, purgedDeletionCount };
  return {
    kind,
    id,
    version: { ...version, history },
    content: null,
    flag: getFlag(record),
    ownerIds: uniq(listOwnerIds(record)).sort(),
  };
}

/** Content is not compared, because it follows from the version. */
export function isSameState(first: SyncRecord, second: SyncRecord): boolean {
  if (!first.content || !second.content) return isEqual(first, second);
  return (
    isEqual(first.version, second.version) &&
    isEqual(getFlag(first), getFlag(second))
  );
}
