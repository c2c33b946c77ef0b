import { difference } from 'es-toolkit';
import type { Connection, Transaction } from '@/db/database';
import { purgeRecords } from '@/db/purge';
import { deleteRecords, updateRecords } from '@/db/records';
import { listMomentTags } from '@/db/repositories/moment-selection';
import { listMomentsByIds } from '@/db/repositories/moments';
import { listPeopleByIds, listRelations } from '@/db/repositories/people';
import { listPhotos } from '@/db/repositories/photos';
import { readSetting, writeSetting } from '@/db/repositories/settings';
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
 * Removes what the last import added, and takes back what it filled in. A person or a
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
  const untouchedMoments = moments.filter(
    moment =>
      hashMoment(moment) === receipt.moments[moment.id] &&
      moment.photos.length === 0,
  );
  await deleteRecords(transaction, 'moment', moments.map(getId));
  await purgeRecords(transaction, 'moment', untouchedMoments.map(getId));
}

async function removePeople(
  transaction: Transaction,
  storyId: string,
  receipt: ImportReceipt,
): Promise<void> {
  await deleteRecords(transaction, 'relation', receipt.relationIds);
  await purgeRecords(transaction, 'relation', receipt.relationIds);

  const people = await listPeopleByIds(
    transaction,
    Object.keys(receipt.people),
  );
  const personIds = people.map(getId);
  const referencedIds = new Set([
    ...(await listPhotos(transaction, personIds)).map(({ ownerId }) => ownerId),
    ...(await listMomentTags(transaction, storyId)).flatMap(
      moment => moment.personIds,
    ),
    ...(await listRelations(transaction, storyId)).flatMap(relation => [
      relation.fromPersonId,
      relation.toPersonId,
    ]),
  ]);
  const untouchedPeople = people.filter(
    person =>
      hashPerson(person) === receipt.people[person.id] &&
      !referencedIds.has(person.id),
  );
  await deleteRecords(transaction, 'person', personIds);
  await purgeRecords(transaction, 'person', untouchedPeople.map(getId));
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
