import { partition } from 'es-toolkit';
import { v4 as createUuid } from 'uuid';
import type { Connection, Transaction } from '@/db/database';
import { insertRecords, updateRecords } from '@/db/records';
import { UNSET_FLAG } from '@/domain/enable-wins-flag';
import {
  listEventMoments,
  type EventMoment,
} from '@/domain/gedcom/event-moments';
import {
  planImport,
  type ImportPlan,
  type ImportRequest,
} from '@/domain/gedcom/plan-import';
import type { AppServices } from '../app-services';
import { readFamily, type StoredFamily } from '../family/read-family';
import { readRemainingCapacity } from '../premium/entitlement';

export interface ImportPreview {
  plan: ImportPlan;
  family: StoredFamily;
  /** The births and marriages that the story has room for. */
  moments: EventMoment[];
  overLimitMomentCount: number;
}

/** Works out what an import would do, within the free limits, and writes nothing. */
export async function previewImport(
  connection: Connection,
  request: ImportRequest,
): Promise<ImportPreview> {
  const { storyId } = request;
  const family = await readFamily(connection, storyId);
  const plan = planImport(
    request,
    family,
    await readRemainingCapacity(connection, storyId, 'people'),
  );
  const events = listEventMoments(request, plan);
  const moments = events.slice(
    0,
    await readRemainingCapacity(connection, storyId, 'moments'),
  );
  return {
    plan,
    family,
    moments,
    overLimitMomentCount: events.length - moments.length,
  };
}

/** Imports all of the preview or nothing. */
export function importGedcom(
  { database }: Pick<AppServices, 'database'>,
  request: ImportRequest,
  options: { includesMoments: boolean },
): Promise<void> {
  return database.write(async transaction => {
    const { storyId } = request;
    const preview = await previewImport(transaction, request);
    await writePeople(transaction, request, preview);
    await insertRecords(
      transaction,
      'relation',
      preview.plan.relations.map(link => ({
        qualifier: null,
        ...link,
        id: createUuid(),
        storyId,
      })),
    );
    if (options.includesMoments)
      await writeMoments(transaction, storyId, preview.moments);
  });
}

async function writePeople(
  transaction: Transaction,
  request: ImportRequest,
  { plan, family }: ImportPreview,
): Promise<void> {
  const existingIds = new Set(family.people.map(({ id }) => id));
  const time = transaction.clock.getTime();
  const [filledPlaceholders, newPeople] = partition(
    plan.people.map(person => ({ ...person, createdAt: time })),
    ({ id }) => existingIds.has(id),
  );
  await insertRecords(transaction, 'person', newPeople);
  for (const person of filledPlaceholders) {
    await updateRecords(transaction, 'person', [person.id], person);
  }

  const selfId = plan.storyIds.get(request.selfId);
  if (selfId && !family.people.some(({ isSelf }) => isSelf)) {
    await updateRecords(transaction, 'person', [selfId], { isSelf: true });
  }
}

function writeMoments(
  transaction: Transaction,
  storyId: string,
  events: EventMoment[],
): Promise<void> {
  const createdAt = transaction.clock.getTime();
  return insertRecords(
    transaction,
    'moment',
    events.map(event => ({
      ...event,
      id: createUuid(),
      storyId,
      text: '',
      endDate: null,
      categoryId: null,
      privateFlag: UNSET_FLAG,
      createdAt,
    })),
  );
}
