import { difference, pickBy } from 'es-toolkit';
import type { Connection, Transaction } from '@/db/database';
import { insertRecordsImplicitly, updateRecords } from '@/db/records';
import { listDeletedFamily } from '@/db/repositories/deleted-family';
import { listPeopleByIds } from '@/db/repositories/people';
import { readSetting, writeSetting } from '@/db/repositories/settings';
import { readUsedIds } from '@/db/repositories/used-ids';
import {
  createRecords,
  type ImportedRecords,
} from '@/domain/gedcom/plan/create-records';
import { getLinkKey, hashText } from '@/domain/gedcom/plan/import-keys';
import type {
  ImportRequest,
  ImportTarget,
} from '@/domain/gedcom/plan/import-request';
import { matchPeople } from '@/domain/gedcom/plan/match-people';
import { planImport, type ImportPlan } from '@/domain/gedcom/plan/plan-import';
import type { AppServices } from '../app-services';
import { readFamily } from '../family/read-family';
import { readRemainingCapacity } from '../premium/entitlement';
import { runInSlices } from '../time-slicing';
import {
  getImportHistorySetting,
  hashMoment,
  hashPerson,
  type ImportReceipt,
} from './import-history';

export async function readImportTarget(
  connection: Connection,
  storyId: string,
): Promise<ImportTarget> {
  const history = await readSetting(
    connection,
    getImportHistorySetting(storyId),
  );
  return {
    family: await readFamily(connection, storyId),
    deleted: await listDeletedFamily(connection, storyId),
    importedHashes: new Set(history.importedHashes),
    personCapacity: await readRemainingCapacity(connection, storyId, 'people'),
    momentCapacity: await readRemainingCapacity(connection, storyId, 'moments'),
  };
}

/** Imports all of the plan or nothing, and stores what `undoLastImport` needs. */
export function importGedcom(
  { database }: Pick<AppServices, 'database'>,
  { file, storyId, identities, inclusions, includesMoments }: ImportRequest,
): Promise<void> {
  return database.write(async transaction => {
    const target = await readImportTarget(transaction, storyId);
    const matching = await runInSlices(matchPeople(file, identities, target));
    const plan = planImport(matching, inclusions, target);
    const importedAt = transaction.clock.getTime();
    const records = await runInSlices(
      createRecords(plan, {
        storyId,
        usedIds: await readUsedIds(transaction, [
          'person',
          'relation',
          'moment',
        ]),
        createdAt: importedAt,
        maxMomentCount: includesMoments ? target.momentCapacity : 0,
      }),
    );
    await writeRecords(transaction, records);
    const changes = await writeGainedDetails(transaction, plan);

    const earlierHashes = [...target.importedHashes];
    const importedHashes = difference(
      listImportedHashes(records),
      earlierHashes,
    );
    await writeSetting(transaction, getImportHistorySetting(storyId), {
      importedHashes: [...earlierHashes, ...importedHashes],
      lastReceipt: {
        importedAt,
        people: Object.fromEntries(
          records.people.map(person => [person.id, hashPerson(person)]),
        ),
        moments: Object.fromEntries(
          records.moments.map(moment => [moment.id, hashMoment(moment)]),
        ),
        relationIds: records.relations.map(({ id }) => id),
        changes,
        importedHashes,
      },
    });
  });
}

async function writeRecords(
  transaction: Transaction,
  { people, relations, moments }: ImportedRecords,
): Promise<void> {
  await insertRecordsImplicitly(
    transaction,
    'person',
    people.map(person => ({ ...person, isSelf: false })),
  );
  // The user chose self, so it is an edit, which another device's import cannot overwrite.
  const selfIds = people.filter(({ isSelf }) => isSelf).map(({ id }) => id);
  await updateRecords(transaction, 'person', selfIds, { isSelf: true });
  await insertRecordsImplicitly(transaction, 'relation', relations);
  await insertRecordsImplicitly(transaction, 'moment', moments);
}

async function writeGainedDetails(
  transaction: Transaction,
  { gainedDetails }: ImportPlan,
): Promise<ImportReceipt['changes']> {
  const changes = [];
  for (const person of await listPeopleByIds(transaction, [
    ...gainedDetails.keys(),
  ])) {
    const details = gainedDetails.get(person.id) ?? {};
    await updateRecords(transaction, 'person', [person.id], details);
    changes.push({
      personId: person.id,
      contentHash: hashPerson({ ...person, ...details }),
      previous: pickBy(person, (_value, key) => key in details),
    });
  }
  return changes;
}

function listImportedHashes({ people, relations }: ImportedRecords): number[] {
  return [
    ...people.flatMap(({ importId }) => importId ?? []),
    ...relations.map(getLinkKey),
  ].map(hashText);
}
