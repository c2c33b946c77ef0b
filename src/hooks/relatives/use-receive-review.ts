import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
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
import { compareFile, type Comparison } from '@/domain/relatives/arrivals';
import {
  createReceiveChoices,
  type ReceiveChoices,
} from '@/domain/relatives/choices';
import { matchPeople } from '@/domain/relatives/match-people';
import { planMoments } from '@/domain/relatives/plan-moments';
import { planPeople } from '@/domain/relatives/plan-people';
import type { ReceivePlan } from '@/domain/relatives/plan-receive';
import type { ReceiveTarget } from '@/domain/relatives/receive-target';
import type { NodePair } from '@/domain/gedcom/plan/person-matcher';
import { runSteps } from '@/domain/steps';
import { readReceiveTarget } from '@/lib/relatives/read-receive-target';
import { runInSlices } from '@/lib/time-slicing';
import { useIsPremium } from '../premium/use-is-premium';
import { useActiveStory } from '../stories/use-active-story';
import { useDatabaseQuery } from '../use-database-query';

export interface ReceiveReview {
  target: ReceiveTarget;
  plan: ReceivePlan;
  forbiddenPair: NodePair | null;
  choices: ReceiveChoices;
  setChoices: (choices: ReceiveChoices) => void;
}

/** `isFrozen` stops it from following the story, which saving is about to change. */
export function useComparison(
  manifest: Manifest,
  isFrozen: boolean,
): Comparison | undefined {
  const { id, isOwnLife } = useActiveStory();
  const isPremium = useIsPremium();
  const visitId = useId();
  const { data: target, dataUpdatedAt } = useDatabaseQuery({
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
  });
  // A query of its own, so that a long comparison does not hold the database.
  return useQuery({
    queryKey: ['receiveComparison', visitId, isPremium, dataUpdatedAt],
    queryFn: target
      ? ({ signal }) => runInSlices(compareFile(manifest, target), signal)
      : skipToken,
    placeholderData: keepPreviousData,
    structuralSharing: false,
    gcTime: 0,
  }).data;
}

/**
 * Runs the steps of `planReceive` separately, so that a tap on one moment repeats no matching.
 * They run without pausing, so the plan on screen never lags behind `choices`.
 */
export function useReceiveReview(
  manifest: Manifest,
  senderName: string,
  { target, index, arrivals }: Comparison,
): ReceiveReview {
  const [choices, setChoices] = useState(() =>
    createReceiveChoices(senderName),
  );
  const { answers } = choices;
  const matching = useMemo(
    () => runSteps(matchPeople(manifest, senderName, answers, target)),
    [manifest, senderName, answers, target],
  );
  const plan = useMemo(() => {
    const items = runSteps(planMoments(arrivals, choices, target, index));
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
    setChoices,
  };
}
