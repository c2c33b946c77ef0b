import { difference } from 'es-toolkit';
import { mergeIds, type EditHistory } from './record-version';
import { toTombstone, type ContentRecord, type Tombstone } from './sync-record';

/** Returns the tombstone of a deleted record, which names every edit that the purge discards. */
export function purgeRecord(
  record: ContentRecord,
  dependents: (ContentRecord | Tombstone)[],
): Tombstone {
  return createPurgeTombstone(record, {
    purgedEditIds: listKnownEditIds([record, ...dependents]),
    purgedDeletionCount: record.version.deletionCount,
  });
}

/** Returns the tombstone of a record whose owner this device purges. It returns with its owner. */
export function purgeDependent(record: ContentRecord): Tombstone {
  return createPurgeTombstone(record, {
    purgedEditIds: listKnownEditIds([record]),
  });
}

/**
 * Adds to `owner` those of `dependentEditIds` that `tombstone` has not seen, so
 * that the owner beats the tombstone if there are any.
 */
export function adoptUnseenEdits<State extends ContentRecord>(
  owner: State,
  dependentEditIds: string[],
  tombstone: Tombstone,
): State {
  const unseenIds = difference(
    dependentEditIds,
    tombstone.version.history.purgedEditIds,
  );
  const { history } = owner.version;
  const editIds = mergeIds(history.editIds, unseenIds);
  return {
    ...owner,
    version: { ...owner.version, history: { ...history, editIds } },
  };
}

function createPurgeTombstone(
  record: ContentRecord,
  changes: Partial<EditHistory>,
): Tombstone {
  const history = { ...record.version.history, ...changes };
  return toTombstone({ ...record, version: { ...record.version, history } });
}

function listKnownEditIds(records: (ContentRecord | Tombstone)[]): string[] {
  const histories = records.map(({ version }) => version.history);
  return mergeIds(
    histories.flatMap(({ editIds }) => editIds),
    histories.flatMap(({ purgedEditIds }) => purgedEditIds),
  );
}
