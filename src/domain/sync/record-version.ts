import { isSubset, union } from 'es-toolkit';
import { v4 as createUuid } from 'uuid';
import type { MergeRule } from '../record-kinds';

/** Identifies one edit of one record, and orders it among the others. */
export interface Revision {
  time: number;
  id: string;
}

export interface EditHistory {
  /** The revision of every field that `fieldRevisions` does not list. */
  base: Revision;
  /** By `getRevisionKey` or `getMemberKey`. */
  fieldRevisions: Record<string, Revision>;
  /** The id of every edit that the content includes, sorted. */
  editIds: string[];
  /** The edits, of the record and of what belonged to it, that a purging device had seen. */
  purgedEditIds: string[];
  /** The `deletionCount` at the latest purge of the record itself, or 0. */
  purgedDeletionCount: number;
}

export interface RecordVersion {
  deletedAt: number | null;
  /** Incremented by each deletion and each restore. */
  deletionCount: number;
  history: EditHistory;
}

/** Merging it into a history changes nothing. */
export const EMPTY_HISTORY: EditHistory = {
  base: { time: 0, id: '' },
  fieldRevisions: {},
  editIds: [],
  purgedEditIds: [],
  purgedDeletionCount: 0,
};

/** The last group of a version 4 UUID: 48 random bits. A record keeps one for each edit. */
const EDIT_ID_LENGTH = 12;

export function getLatestEditTime(history: EditHistory): number {
  const revisions = [history.base, ...Object.values(history.fieldRevisions)];
  return Math.max(...revisions.map(({ time }) => time));
}

/** An edit is later than every revision of the record that it edits, whatever the clock says. */
export function createRevision(history: EditHistory, time: number): Revision {
  return {
    time: Math.max(time, getLatestEditTime(history) + 1),
    id: createUuid().slice(-EDIT_ID_LENGTH),
  };
}

/** Sorts directly after `previous`, so that any other device's edit beats it. */
export function createImplicitRevision(previous: Revision): Revision {
  return { time: previous.time, id: `${previous.id}+` };
}

export function isImplicitRevision({ id }: Revision): boolean {
  return id.endsWith('+');
}

export function createVersion(base: Revision): RecordVersion {
  const history = { ...EMPTY_HISTORY, base, editIds: [base.id] };
  return { deletedAt: null, deletionCount: 0, history };
}

export function getRevisionKey(field: string, rule: MergeRule): string {
  return typeof rule === 'string' ? field : rule.group;
}

export function getMemberKey(field: string, member: string): string {
  return `${field}:${member}`;
}

export function getRevision(history: EditHistory, key: string): Revision {
  return history.fieldRevisions[key] ?? history.base;
}

/** Returns a positive number when `first` is the later revision. */
export function compareRevisions(first: Revision, second: Revision): number {
  // `localeCompare` could order two ids differently on two devices.
  return (
    first.time - second.time ||
    Number(first.id > second.id) - Number(first.id < second.id)
  );
}

export function mergeVersions(
  first: RecordVersion,
  second: RecordVersion,
): RecordVersion {
  const { deletedAt, deletionCount } =
    compareDeletions(first, second) >= 0 ? first : second;
  const history = mergeHistories(first.history, second.history);
  return { deletedAt, deletionCount, history };
}

/** Whether a purge has seen the record's latest restore and each of its edits. */
export function isPurged({ deletionCount, history }: RecordVersion): boolean {
  return (
    history.purgedDeletionCount >= Math.max(deletionCount, 1) &&
    isSubset(history.purgedEditIds, history.editIds)
  );
}

export function mergeIds(first: string[], second: string[]): string[] {
  return union(first, second).sort();
}

/** Of equal counts, a restore beats a deletion, and a later deletion an earlier one. */
function compareDeletions(first: RecordVersion, second: RecordVersion): number {
  const getRank = ({ deletedAt }: RecordVersion): number =>
    deletedAt ?? Number.MAX_SAFE_INTEGER;
  return (
    first.deletionCount - second.deletionCount ||
    getRank(first) - getRank(second)
  );
}

function mergeHistories(first: EditHistory, second: EditHistory): EditHistory {
  const base = getLaterRevision(first.base, second.base);
  const fieldRevisions: EditHistory['fieldRevisions'] = {};
  for (const key of Object.keys({
    ...first.fieldRevisions,
    ...second.fieldRevisions,
  })) {
    const revision = getLaterRevision(
      getRevision(first, key),
      getRevision(second, key),
    );
    if (compareRevisions(revision, base) !== 0) fieldRevisions[key] = revision;
  }
  return {
    base,
    fieldRevisions,
    editIds: mergeIds(first.editIds, second.editIds),
    purgedEditIds: mergeIds(first.purgedEditIds, second.purgedEditIds),
    purgedDeletionCount: Math.max(
      first.purgedDeletionCount,
      second.purgedDeletionCount,
    ),
  };
}

function getLaterRevision(first: Revision, second: Revision): Revision {
  return compareRevisions(first, second) >= 0 ? first : second;
}
