import { difference, pickBy } from 'es-toolkit';
import { v4 as createUuid } from 'uuid';
import type { Connection, Transaction } from '@/db/database';
import { insertRecords, updateRecords } from '@/db/records';
import { listDeletedFamily } from '@/db/repositories/deleted-family';
import { listPeopleByIds } from '@/db/repositories/people';
import { readSetting, writeSetting } from '@/db/repositories/settings';
import { UNSET_FLAG, updateFlag } from '@/domain/enable-wins-flag';
import { listEventMoments } from '@/domain/gedcom/plan/event-moments';
import { getLinkKey, hashText } from '@/domain/gedcom/plan/import-keys';
import type {
  ImportRequest,
  ImportTarget,
} from '@/domain/gedcom/plan/import-request';
import { matchPeople } from '@/domain/gedcom/plan/match-people';
import { planImport, type ImportPlan } from '@/domain/gedcom/plan/plan-import';
import type { Moment } from '@/domain/moment';
import type { Person, Relation } from '@/domain/person';
import type { AppServices } from '../app-services';
import { readFamily } from '../family/read-family';
import { readRemainingCapacity } from '../premium/entitlement';
import {
  getImportHistorySetting,
  hashMoment,
  hashPerson,
  type ImportReceipt,
} from './import-history';

interface NewRecords {
  people: Person[];
  relations: Relation[];
  moments: Moment[];
}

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

/** Imports all of the plan or nothing, and keeps what `undoLastImport` needs. */
export function importGedcom(
  { database }: Pick<AppServices, 'database'>,
  { file, storyId, identities, inclusions, includesMoments }: ImportRequest,
): Promise<void> {
  return database.write(async transaction => {
    const target = await readImportTarget(transaction, storyId);
    const plan = planImport(
      matchPeople(file, identities, target),
      inclusions,
      target,
    );
    const importedAt = transaction.clock.getTime();
    const momentCount = includesMoments ? target.momentCapacity : 0;
    const records = createRecords(plan, storyId, importedAt, momentCount);
    await insertRecords(transaction, 'person', records.people);
    await insertRecords(transaction, 'relation', records.relations);
    await insertRecords(transaction, 'moment', records.moments);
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

function createRecords(
  plan: ImportPlan,
  storyId: string,
  createdAt: number,
  maxMomentCount: number,
): NewRecords {
  // People of one `createdAt` are read by id, and their order decides ties between generations.
  const sortedIds = plan.people.map(() => createUuid()).sort();
  const newIds = new Map(
    plan.people.map(({ id }, index) => [id, sortedIds[index]]),
  );
  const toStoryId = (id: string): string => newIds.get(id) ?? id;
  const events =
    maxMomentCount > 0 ? listEventMoments(plan).slice(0, maxMomentCount) : [];
  return {
    people: plan.people.map(person => ({
      ...person,
      id: toStoryId(person.id),
      storyId,
      createdAt,
    })),
    relations: plan.links.map(link => ({
      ...link,
      id: createUuid(),
      storyId,
      fromPersonId: toStoryId(link.fromPersonId),
      toPersonId: toStoryId(link.toPersonId),
      qualifier: link.qualifier ?? null,
    })),
    moments: events.map(({ isPrivate, personIds, ...event }) => ({
      ...event,
      id: createUuid(),
      storyId,
      text: '',
      endDate: null,
      isSeasonal: false,
      categoryId: null,
      personIds: personIds.map(toStoryId),
      privateFlag: updateFlag(UNSET_FLAG, isPrivate),
      sourceId: null,
      createdAt,
    })),
  };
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

function listImportedHashes({ people, relations }: NewRecords): number[] {
  return [
    ...people.flatMap(({ importId }) => importId ?? []),
    ...relations.map(getLinkKey),
  ].map(hashText);
}
