import { useId, useMemo, useState } from 'react';
import {
  categories,
  moments,
  narrations,
  people,
  photoImages,
  photos,
  relations,
} from '@/db/schema/records';
import type { Manifest } from '@/domain/backup/manifest';
import { listArrivals } from '@/domain/relatives/arrivals';
import { matchPeople } from '@/domain/relatives/match-people';
import { planMoments } from '@/domain/relatives/plan-moments';
import { planPeople } from '@/domain/relatives/plan-people';
import {
  createReceiveChoices,
  type ReceiveChoices,
  type ReceivePlan,
} from '@/domain/relatives/plan-receive';
import type { ReceiveTarget } from '@/domain/relatives/receive-target';
import { createStoryIndex } from '@/domain/relatives/story-index';
import type { NodePair } from '@/domain/gedcom/plan/person-matcher';
import { readReceiveTarget } from '@/lib/relatives/read-receive-target';
import { useIsPremium } from '../premium/use-is-premium';
import { useActiveStory } from '../stories/use-active-story';
import { useDatabaseQuery } from '../use-database-query';

export interface ReceiveReview {
  target: ReceiveTarget;
  plan: ReceivePlan;
  forbiddenPair: NodePair | null;
  choices: ReceiveChoices;
  updateChoices: (changes: Partial<ReceiveChoices>) => void;
}

/** `isFrozen` stops it from following the story, which saving is about to change. */
export function useReceiveTarget(isFrozen: boolean): ReceiveTarget | undefined {
  const { id, isOwnLife } = useActiveStory();
  const isPremium = useIsPremium();
  const visitId = useId();
  return useDatabaseQuery({
    key: ['receiveTarget', id, isOwnLife, isPremium, visitId],
    tables: [
      moments,
      narrations,
      photos,
      photoImages,
      people,
      relations,
      categories,
    ],
    read: connection => readReceiveTarget(connection, { id, isOwnLife }),
    isEnabled: !isFrozen,
    keepsPreviousData: true,
  }).data;
}

/** Runs the steps of `planReceive` separately, so that a tap on one moment repeats no matching. */
export function useReceiveReview(
  manifest: Manifest,
  senderName: string,
  target: ReceiveTarget,
): ReceiveReview {
  const [choices, setChoices] = useState(() =>
    createReceiveChoices(senderName),
  );
  const { answers } = choices;
  const { index, arrivals } = useMemo(() => {
    const storyIndex = createStoryIndex(target);
    return {
      index: storyIndex,
      arrivals: listArrivals(manifest, target, storyIndex),
    };
  }, [manifest, target]);
  const matching = useMemo(
    () => matchPeople(manifest, senderName, answers, target),
    [manifest, senderName, answers, target],
  );
  const plan = useMemo(() => {
    const items = planMoments(arrivals, choices, target, index);
    return {
      moments: items,
      people: planPeople(
        items,
        matching,
        choices.people,
        target.capacities.people,
      ),
    };
  }, [arrivals, choices, target, index, matching]);

  return {
    target,
    plan,
    forbiddenPair: matching.forbiddenPair,
    choices,
    updateChoices: changes =>
      setChoices(current => ({ ...current, ...changes })),
  };
}
