import { uniq } from 'es-toolkit';
import { z } from 'zod';
import { mergeFlags } from '../enable-wins-flag';
import {
  listMergeRules,
  replaceContentFlag,
  type Fields,
} from '../record-kinds';
import {
  compareRevisions,
  getMemberKey,
  getRevision,
  getRevisionKey,
  isPurged,
  mergeIds,
  mergeVersions,
  type EditHistory,
  type Revision,
} from './record-version';
import {
  getFlag,
  listOwnerIds,
  toTombstone,
  type ContentRecord,
  type Tombstone,
} from './sync-record';

const membersSchema = z.array(z.string());

/** Merges two states of one record, field by field. The order of the arguments does not matter. */
export function mergeRecords<State extends ContentRecord>(
  first: State | Tombstone,
  second: State | Tombstone,
): State | Tombstone {
  const version = mergeVersions(first.version, second.version);
  const flag = mergeFlags(getFlag(first), getFlag(second));
  const [record, other] = [first, second].filter(hasContent);
  if (!record || isPurged(version)) {
    const ownerIds = mergeIds(listOwnerIds(first), listOwnerIds(second));
    return { ...toTombstone({ ...first, version }), flag, ownerIds };
  }
  const content = {
    ...record.content,
    ...(other && mergeFields(record, other, version.history)),
  };
  return {
    ...record,
    version,
    content: replaceContentFlag(record.kind, content, flag),
  };
}

export function parseMembers(value: unknown): string[] {
  return membersSchema.parse(value);
}

function hasContent<State extends ContentRecord>(
  record: State | Tombstone,
): record is State {
  return record.content !== null;
}

function mergeFields(
  first: ContentRecord,
  second: ContentRecord,
  history: EditHistory,
): Fields {
  const values: Record<string, unknown> = {};
  for (const [field, rule] of listMergeRules(first.kind)) {
    if (rule === 'set') {
      values[field] = mergeMembers([first, second], field, history);
    } else if (
      !hasLatestRevision(first, getRevisionKey(field, rule), history)
    ) {
      values[field] = second.content[field];
    }
  }
  return values;
}

/** A member stays if the record with its latest revision has it. Members are in the order they were added. */
function mergeMembers(
  records: ContentRecord[],
  field: string,
  history: EditHistory,
): string[] {
  const members = records.flatMap(record =>
    parseMembers(record.content[field]).filter(member =>
      hasLatestRevision(record, getMemberKey(field, member), history),
    ),
  );
  const getMemberRevision = (member: string): Revision =>
    getRevision(history, getMemberKey(field, member));
  return uniq(members).sort((first, second) =>
    compareRevisions(getMemberRevision(first), getMemberRevision(second)),
  );
}

function hasLatestRevision(
  { version }: ContentRecord,
  key: string,
  history: EditHistory,
): boolean {
  const revision = getRevision(version.history, key);
  return compareRevisions(revision, getRevision(history, key)) === 0;
}
