import type { Manifest } from '../backup/manifest';
import type { MatchAnswer } from '../gedcom/plan/import-request';
import type { Steps } from '../steps';
import { compareFile } from './arrivals';
import { matchPeople } from './match-people';
import {
  planMoments,
  type MomentChoices,
  type PlannedMoment,
} from './plan-moments';
import {
  planPeople,
  type PersonChoices,
  type PlannedPerson,
} from './plan-people';
import type { ReceiveTarget } from './receive-target';

export interface ReceiveChoices extends MomentChoices {
  /** The narrator of the words that the file gives to its storyteller. */
  senderName: string;
  answers: MatchAnswer[];
  people: PersonChoices;
}

export interface ReceivePlan {
  moments: PlannedMoment[];
  people: PlannedPerson[];
}

export function createReceiveChoices(senderName: string): ReceiveChoices {
  return {
    senderName,
    moments: new Map(),
    withoutExtraPhotoIds: new Set(),
    answers: [],
    people: new Map(),
  };
}

/** Decides what is added. The review runs the same steps, and repeats only those that a choice affects. */
export function* planReceive(
  manifest: Manifest,
  choices: ReceiveChoices,
  target: ReceiveTarget,
): Steps<ReceivePlan> {
  const { index, arrivals } = yield* compareFile(manifest, target);
  const moments = planMoments(arrivals, choices, target, index);
  const matching = matchPeople(
    manifest,
    choices.senderName,
    choices.answers,
    target,
  );
  return {
    moments,
    people: planPeople(
      moments,
      matching,
      choices.people,
      target.capacities.people,
    ),
  };
}
