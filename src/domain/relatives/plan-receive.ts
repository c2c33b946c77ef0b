import type { Manifest } from '../backup/manifest';
import type { Steps } from '../steps';
import { compareFile } from './arrivals';
import type { ReceiveChoices } from './choices';
import { matchPeople } from './match-people';
import { planMoments, type PlannedMoment } from './plan-moments';
import { planPeople, type PlannedPerson } from './plan-people';
import type { ReceiveTarget } from './receive-target';

export interface ReceivePlan {
  moments: PlannedMoment[];
  people: PlannedPerson[];
}

/** Decides what is added. The review runs the same steps, and repeats only those that a choice affects. */
export function* planReceive(
  manifest: Manifest,
  choices: ReceiveChoices,
  target: ReceiveTarget,
): Steps<ReceivePlan> {
  const { index, arrivals } = yield* compareFile(manifest, target);
  const moments = yield* planMoments(arrivals, choices, target, index);
  const matching = yield* matchPeople(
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
