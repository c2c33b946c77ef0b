import { v5 as createNamedUuid } from 'uuid';
import { listFields } from '../record-kinds';
import { getWordingOwners } from '../replaced-wording';
import {
  compareRevisions,
  createVersion,
  getRevision,
  isImplicitRevision,
  type EditHistory,
  type Revision,
} from './record-version';
import type { ContentRecord, TypedRecord } from './sync-record';

/** Returns a record for each text of one state that the other replaces without having seen it. */
export function findReplacedWordings(
  first: ContentRecord,
  second: ContentRecord,
): TypedRecord[] {
  return listFields(first.kind, 'wording').flatMap(field => {
    const order = compareRevisions(
      getRevision(first.version.history, field),
      getRevision(second.version.history, field),
    );
    const [loser, winner] = order < 0 ? [first, second] : [second, first];
    const text = loser.content[field];
    const revision = getRevision(loser.version.history, field);
    const isReplaced =
      text !== '' &&
      !isImplicitRevision(revision) &&
      text !== winner.content[field] &&
      !hasSeen(winner.version.history, loser.version.history, revision);
    return isReplaced ? [createWordingRecord(loser, field, revision)] : [];
  });
}

/** Whether `history` includes `revision`, which comes from `source`. */
function hasSeen(
  history: EditHistory,
  source: EditHistory,
  revision: Revision,
): boolean {
  const { base, editIds } = history;
  if (revision.id === base.id || editIds.includes(revision.id)) return true;
  // Format 1 uploaded no edit ids. Of two of its revisions, the later counts as having seen the earlier.
  const areBothFormat1 =
    !source.editIds.includes(revision.id) && !editIds.includes(base.id);
  return areBothFormat1 && compareRevisions(revision, base) < 0;
}

/** Every device that finds the same replacement derives the same record. */
function createWordingRecord(
  owner: ContentRecord,
  field: string,
  revision: Revision,
): TypedRecord {
  const id = createNamedUuid(`${field}/${revision.id}`, owner.id);
  return {
    kind: 'replacedWording',
    id,
    version: createVersion(revision),
    content: {
      id,
      ...getWordingOwners(owner),
      field,
      text: String(owner.content[field]),
      writtenAt: revision.time,
      isSeen: false,
    },
  };
}
