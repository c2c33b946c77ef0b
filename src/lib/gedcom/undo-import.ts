import { difference, intersection } from 'es-toolkit';
import { isOneOf } from '@/db/conditions';
import type { Connection, Transaction } from '@/db/database';
import { purgeRecords } from '@/db/purge';
import { deleteRecords, updateRecords } from '@/db/records';
import { listStoryTags } from '@/db/repositories/moment-selection';
import { listMomentsByIds } from '@/db/repositories/moments';
import { listPeopleByIds, listRelations } from '@/db/repositories/people';
import { listDependentRows } from '@/db/repositories/record-rows';
import { readSetting, writeSetting } from '@/db/repositories/settings';
import { listUnsavedEdits } from '@/db/repositories/unsaved-edits';
import { collectTaggedIds } from '@/domain/shareable-story';
import { listOwnerIds } from '@/domain/sync/sync-record';
import type { AppServices } from '../app-services';
import {
  getImportHistorySetting,
  hashMoment,
  hashPerson,
  type ImportReceipt,
} from './import-history';

export interface LastImport {
  importedAt: number;
  personCount: number;
}

/** Returns null when this device has no import of the story left to undo. */
export async function findLastImport(
  connection: Connection,
  storyId: string,
): Promise<LastImport | null> {
  const { lastReceipt } = await readSetting(
    connection,
    getImportHistorySetting(storyId),
  );
  if (!lastReceipt) return null;
  const people = await listPeopleByIds(
    connection,
    Object.keys(lastReceipt.people),
  );
  return {
    importedAt: lastReceipt.importedAt,
    personCount: people.filter(({ isPlaceholder }) => !isPlaceholder).length,
  };
}

/**
 * Removes what the last import added, and reverts the details that it filled in. A person or a
 * moment that the user has worked on since goes to Recently deleted, and is not purged.
 */
export function undoLastImport(
  { database }: Pick<AppServices, 'database'>,
  storyId: string,
): Promise<void> {
  return database.write(async transaction => {
    const setting = getImportHistorySetting(storyId);
    const { importedHashes, lastReceipt } = await readSetting(
      transaction,
      setting,
    );
    if (!lastReceipt) return;
    await removeMoments(transaction, lastReceipt);
    await removeLinks(transaction, storyId, lastReceipt);
    await removePeople(transaction, storyId, lastReceipt);
    await revertChanges(transaction, lastReceipt);
    await writeSetting(transaction, setting, {
      importedHashes: difference(importedHashes, lastReceipt.importedHashes),
      lastReceipt: null,
    });
  });
}

async function removeMoments(
  transaction: Transaction,
  receipt: ImportReceipt,
): Promise<void> {
  const moments = await listMomentsByIds(
    transaction,
    Object.keys(receipt.moments),
  );
  const momentIds = moments.map(getId);
  const ownerIds = await listOwnersOfLaterEdits(
    transaction,
    momentIds,
    receipt,
  );
  const untouchedMoments = moments.filter(
    moment =>
      hashMoment(moment) === receipt.moments[moment.id] &&
      !ownerIds.has(moment.id),
  );
  await deleteRecords(transaction, 'moment', momentIds);
  await purgeRecords(transaction, 'moment', untouchedMoments.map(getId));
}

/** A link of an imported person is not deleted: it is purged or restored with them. */
async function removeLinks(
  transaction: Transaction,
  storyId: string,
  receipt: ImportReceipt,
): Promise<void> {
  const existingPeopleLinks = (
    await listRelations(transaction, storyId)
  ).filter(
    ({ fromPersonId, toPersonId }) =>
      !(fromPersonId in receipt.people || toPersonId in receipt.people),
  );
  const ids = intersection(existingPeopleLinks.map(getId), receipt.relationIds);
  await deleteRecords(transaction, 'relation', ids);
  await purgeRecords(transaction, 'relation', ids);
}

async function removePeople(
  transaction: Transaction,
  storyId: string,
  receipt: ImportReceipt,
): Promise<void> {
  const people = await listPeopleByIds(
    transaction,
    Object.keys(receipt.people),
  );
  const personIds = people.map(getId);
  const ownerIds = await listOwnersOfLaterEdits(
    transaction,
    personIds,
    receipt,
  );
  const taggedIds = collectTaggedIds(await listStoryTags(transaction, storyId));
  const untouchedPeople = people.filter(
    person =>
      hashPerson(person) === receipt.people[person.id] &&
      !ownerIds.has(person.id) &&
      !taggedIds.has(person.id),
  );
  await deleteRecords(transaction, 'person', personIds);
  await purgeRecords(transaction, 'person', untouchedPeople.map(getId));
}

/** Lists the owners of the drafts, and of the dependents of `ids` that the import did not add. */
async function listOwnersOfLaterEdits(
  connection: Connection,
  ids: string[],
  receipt: ImportReceipt,
): Promise<Set<string>> {
  const importedIds = new Set(receipt.relationIds);
  const rows = await listDependentRows(connection, column =>
    isOneOf(column, ids),
  );
  const unsavedEdits = await listUnsavedEdits(connection);
  return new Set([
    ...rows.flatMap(({ record }) =>
      importedIds.has(record.id) ? [] : listOwnerIds(record),
    ),
    ...unsavedEdits.flatMap(({ ownerIds }) => ownerIds),
  ]);
}

/** A person who has been edited since is left as they are. */
async function revertChanges(
  transaction: Transaction,
  { changes }: ImportReceipt,
): Promise<void> {
  for (const { personId, contentHash, previous } of changes) {
    const [person] = await listPeopleByIds(transaction, [personId]);
    if (person && hashPerson(person) === contentHash)
      await updateRecords(transaction, 'person', [personId], previous);
  }
}

function getId({ id }: { id: string }): string {
  return id;
}
