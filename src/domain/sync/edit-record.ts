import { isEqual, xor } from 'es-toolkit';
import { mergeFlags } from '../enable-wins-flag';
import type { RecordKind } from '../record';
import {
  getContentFlag,
  listMergeRules,
  replaceContentFlag,
  type Fields,
} from '../record-kinds';
import { parseMembers } from './merge-records';
import {
  createImplicitRevision,
  createRevision,
  createVersion,
  getMemberKey,
  getRevision,
  getRevisionKey,
  mergeIds,
  mergeVersions,
  type EditHistory,
  type RecordVersion,
  type Revision,
} from './record-version';
import type { ContentRecord, Tombstone } from './sync-record';

/** The values of an edit that differ from the stored ones, and the record's new history. */
export interface RecordEdit {
  values: Fields;
  history: EditHistory;
}

/** Returns the columns of a new record. It counts as a restore of `tombstone`, and keeps its flag. */
export function createRecord<Content extends Fields>(
  kind: RecordKind,
  content: Content,
  base: Revision,
  tombstone: Tombstone | undefined,
): Content & RecordVersion {
  const version = createVersion(base);
  if (!tombstone) return { ...content, ...version };
  const deletionCount = tombstone.version.deletionCount + 1;
  const flag = mergeFlags(getContentFlag(kind, content), tombstone.flag);
  return {
    ...replaceContentFlag(kind, content, flag),
    ...mergeVersions({ ...version, deletionCount }, tombstone.version),
  };
}

/** Gives each changed field a new revision. Returns null when no field changes. */
export function editRecord(
  record: ContentRecord,
  changes: Fields,
  time: number,
): RecordEdit | null {
  const { values, revisionKeys } = diffContent(record, changes);
  if (Object.keys(values).length === 0) return null;
  const { history } = record.version;
  const revision = createRevision(history, time);
  const fieldRevisions = { ...history.fieldRevisions };
  for (const key of revisionKeys) fieldRevisions[key] = revision;
  const editIds = mergeIds(history.editIds, [revision.id]);
  return { values, history: { ...history, fieldRevisions, editIds } };
}

/** Like `editRecord`, for a change that no user made. */
export function editRecordImplicitly(
  record: ContentRecord,
  changes: Fields,
): RecordEdit | null {
  const { values, revisionKeys } = diffContent(record, changes);
  if (Object.keys(values).length === 0) return null;
  const { history } = record.version;
  const fieldRevisions = { ...history.fieldRevisions };
  for (const key of revisionKeys) {
    fieldRevisions[key] = createImplicitRevision(getRevision(history, key));
  }
  return { values, history: { ...history, fieldRevisions } };
}

/** Gives each field whose revision is the same in both histories one that any other beats. */
export function resetUnchangedRevisions(
  oldHistory: EditHistory,
  newHistory: EditHistory,
): EditHistory {
  const newRevisions = Object.entries(newHistory.fieldRevisions).filter(
    ([key, revision]) => !isEqual(revision, oldHistory.fieldRevisions[key]),
  );
  return {
    ...newHistory,
    base: { ...newHistory.base, time: 0 },
    fieldRevisions: Object.fromEntries(newRevisions),
  };
}

function diffContent(
  { kind, content }: ContentRecord,
  changes: Fields,
): { values: Fields; revisionKeys: string[] } {
  const values: Record<string, unknown> = {};
  const revisionKeys: string[] = [];
  for (const [field, rule] of listMergeRules(kind)) {
    const value = changes[field];
    if (value === undefined || isEqual(value, content[field])) continue;
    if (rule !== 'set') {
      values[field] = value;
      if (rule !== 'flag') revisionKeys.push(getRevisionKey(field, rule));
      continue;
    }
    const storedMembers = parseMembers(content[field]);
    const changedMembers = xor(storedMembers, parseMembers(value));
    if (changedMembers.length === 0) continue;
    // Added members go last, which is the order that a merge gives them.
    values[field] = xor(storedMembers, changedMembers);
    revisionKeys.push(...changedMembers.map(id => getMemberKey(field, id)));
  }
  return { values, revisionKeys };
}
