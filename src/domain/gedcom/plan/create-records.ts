import { UNSET_FLAG, updateFlag } from '../../enable-wins-flag';
import type { Moment } from '../../moment';
import type { Person, Relation } from '../../person';
import { createIdDeriver } from '../../relatives/received-ids';
import { flatMapInSteps, type Steps } from '../../steps';
import { listEventMoments } from './event-moments';
import { getFileKey, getLinkKey } from './import-keys';
import type { ImportPlan } from './plan-import';

export interface ImportedRecords {
  people: Person[];
  relations: Relation[];
  moments: Moment[];
}

interface RecordOptions {
  storyId: string;
  /** The ids of this device's rows and tombstones. It gains the new ids. */
  usedIds: Set<string>;
  createdAt: number;
  maxMomentCount: number;
}

/** The ids derive from the story and the file, so sync merges two devices' imports of one file. */
export function* createRecords(
  plan: ImportPlan,
  { storyId, usedIds, createdAt, maxMomentCount }: RecordOptions,
): Steps<ImportedRecords> {
  const fileKey = getFileKey(plan.matching.file);
  const deriveId = createIdDeriver(storyId, usedIds);
  function createId(...keyParts: string[]): string {
    const id = deriveId(fileKey, ...keyParts);
    usedIds.add(id);
    return id;
  }

  const newIds = new Map<string, string>();
  const people = yield* flatMapInSteps(plan.people, person => {
    const id = createId(person.id);
    // People are read by `createdAt`, and the file's order decides ties between generations.
    const record = {
      ...person,
      id,
      storyId,
      createdAt: createdAt + newIds.size,
    };
    newIds.set(person.id, id);
    return [record];
  });
  const toStoryId = (id: string): string => newIds.get(id) ?? id;
  const relations = yield* flatMapInSteps(plan.links, planLink => {
    const link = {
      kind: planLink.kind,
      fromPersonId: toStoryId(planLink.fromPersonId),
      toPersonId: toStoryId(planLink.toPersonId),
      qualifier: planLink.qualifier ?? null,
    };
    return [{ ...link, id: createId(getLinkKey(link)), storyId }];
  });
  const events =
    maxMomentCount > 0 ? listEventMoments(plan).slice(0, maxMomentCount) : [];
  const moments = yield* flatMapInSteps(
    events,
    ({ isPrivate, personIds, ...event }) => [
      {
        ...event,
        id: createId(event.startDate, ...personIds.map(toStoryId)),
        storyId,
        text: '',
        endDate: null,
        isSeasonal: false,
        categoryId: null,
        personIds: personIds.map(toStoryId),
        privateFlag: updateFlag(UNSET_FLAG, isPrivate),
        sourceId: null,
        createdAt,
      },
    ],
  );
  return { people, relations, moments };
}
