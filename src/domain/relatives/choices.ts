// What the user chooses in the review. Each function returns the choices after one tap.
import type { MatchAnswer } from '../gedcom/plan/import-request';
import type { Arrival } from './arrivals';
import {
  listIncludedPhotoGroups,
  type MomentChoice,
  type MomentChoices,
  type PlannedMoment,
} from './plan-moments';
import type { PersonChoices, PersonOverride } from './plan-people';

export interface ReceiveChoices extends MomentChoices {
  /** The narrator of the words that the file gives to its storyteller. */
  senderName: string;
  answers: MatchAnswer[];
  people: PersonChoices;
}

export type PersonChoice = PersonOverride | { storyPersonId: string };

export function createReceiveChoices(senderName: string): ReceiveChoices {
  return {
    senderName,
    moments: new Map(),
    withoutExtraPhotoIds: new Set(),
    answers: [],
    people: new Map(),
  };
}

export function setMomentChoice(
  choices: ReceiveChoices,
  { moment }: Arrival,
  choice: MomentChoice,
): ReceiveChoices {
  return {
    ...choices,
    moments: new Map(choices.moments).set(moment.id, choice),
  };
}

export function setAllMomentChoices(
  choices: ReceiveChoices,
  arrivals: Arrival[],
  kind: 'add' | 'skip',
): ReceiveChoices {
  // Adding as new what the story has in part would split it in two.
  const entries = arrivals
    .filter(({ status }) => status === 'new' || kind === 'skip')
    .map(({ moment }) => [moment.id, { kind }] as const);
  return { ...choices, moments: new Map(entries) };
}

export function resetMomentChoices(choices: ReceiveChoices): ReceiveChoices {
  return { ...choices, moments: new Map(), withoutExtraPhotoIds: new Set() };
}

export function setIncludesExtraPhotos(
  choices: ReceiveChoices,
  { moment }: Arrival,
  isIncluded: boolean,
): ReceiveChoices {
  const withoutExtraPhotoIds = new Set(choices.withoutExtraPhotoIds);
  if (isIncluded) withoutExtraPhotoIds.delete(moment.id);
  else withoutExtraPhotoIds.add(moment.id);
  return { ...choices, withoutExtraPhotoIds };
}

/** Skips, in the file's order, each moment that would take the story past `capacity` more. */
export function skipPastCapacity(
  choices: ReceiveChoices,
  items: PlannedMoment[],
  capacity: number,
): ReceiveChoices {
  const moments = new Map(choices.moments);
  const withoutExtraPhotoIds = new Set(choices.withoutExtraPhotoIds);
  let freeCount = capacity;
  // A moment's words come before any moment's further photos.
  for (const { arrival } of items.filter(({ kind }) => kind === 'add')) {
    if (freeCount > 0) freeCount -= 1;
    else moments.set(arrival.moment.id, { kind: 'skip' });
  }
  for (const item of items) {
    const groupCount = listIncludedPhotoGroups(item).length;
    if (groupCount <= freeCount) freeCount -= groupCount;
    else withoutExtraPhotoIds.add(item.arrival.moment.id);
  }
  return { ...choices, moments, withoutExtraPhotoIds };
}

export function addPeopleAsNew(
  choices: ReceiveChoices,
  filePersonIds: string[],
): ReceiveChoices {
  const people = new Map(choices.people);
  filePersonIds.forEach(id => people.set(id, 'added'));
  return { ...choices, people };
}

/** Replaces every earlier answer and override about `filePersonId`. */
export function setPersonChoice(
  choices: ReceiveChoices,
  filePersonId: string,
  choice: PersonChoice,
): ReceiveChoices {
  const answers = choices.answers.filter(
    answer => answer.filePersonId !== filePersonId,
  );
  const people = new Map(choices.people);
  if (typeof choice === 'string') {
    people.set(filePersonId, choice);
  } else {
    people.delete(filePersonId);
    answers.push({ ...choice, filePersonId, isSame: true });
  }
  return { ...choices, people, answers };
}
