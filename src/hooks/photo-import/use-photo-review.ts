import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { describeImplausibleDates } from '@/domain/date-plausibility';
import { getLimit } from '@/domain/limits';
import {
  isReady,
  type Proposal,
  type ReadyProposal,
} from '@/domain/photo-import/proposal';
import {
  mergeWithPrevious,
  splitProposal,
  undoMerge,
} from '@/domain/photo-import/regroup-proposals';
import { formatCount } from '@/domain/text';
import { CancelledError } from '@/lib/cancellation';
import { saveProposals } from '@/lib/photo-import/save-proposals';
import { findPhotoPlace } from '@/lib/map/find-photo-place';
import { confirmDate } from '@/stores/confirm-date';
import { showError, showNotice } from '@/stores/notices';
import { setMomentToReveal } from '@/stores/timeline-store';
import { useIsPremium } from '../premium/use-is-premium';
import { useMomentCapacity } from '../premium/use-moment-capacity';
import { useActiveStory } from '../stories/use-active-story';
import { useConfirmLeave } from '../use-confirm-leave';
import { useMutation } from '../use-mutation';
import { useServices } from '../use-services';
import { useTask, type Task } from '../use-task';
import { useToday } from '../use-today';

export interface PhotoReview {
  /** Those not saved yet. */
  proposals: Proposal[];
  /** Those that Save adds: dated, not skipped, and within the free limit. */
  savableCount: number;
  overLimitIds: Set<string>;
  photoLimit: number;
  updateProposal: (proposal: Proposal) => void;
  mergeProposal: (id: string) => void;
  undoMerge: (id: string) => void;
  /** Starts a new proposal with the photo at `index`. */
  splitAt: (proposal: Proposal, index: number) => void;
  saveMoments: () => void;
  saving: Pick<Task<unknown, unknown>, 'isPending' | 'progress' | 'cancel'>;
}

export function usePhotoReview(
  initialProposals: Proposal[],
  isPrivate: boolean,
): PhotoReview {
  const services = useServices();
  const navigation = useNavigation();
  const today = useToday();
  const { id: storyId } = useActiveStory();
  const [proposals, setProposals] = useState(initialProposals);
  const photoLimit = getLimit('photos', useIsPremium());
  const capacity = useMomentCapacity() ?? 0;
  const readyProposals = proposals.filter(isReady);
  const savableProposals = readyProposals.slice(0, capacity);
  const includedCount = proposals.filter(({ isSkipped }) => !isSkipped).length;
  const allowLeave = useConfirmLeave(includedCount > 0);

  const saving = useTask(async (batch: ReadyProposal[], options) => {
    const onSaved = (id: string): void =>
      setProposals(current => current.filter(proposal => proposal.id !== id));
    const { unreadableCount } = await saveProposals(
      services,
      { storyId, proposals: batch, photoLimit, isPrivate, onSaved },
      options,
    );
    const problem =
      unreadableCount > 0
        ? `, without ${formatCount(unreadableCount, 'photo')} that could no longer be read`
        : '';
    showNotice(`${formatCount(batch.length, 'moment')} added${problem}`);
  });

  const { mutate: saveMoments } = useMutation({
    mutationFn: async () => {
      for (const { dates } of savableProposals) {
        if (!(await confirmDate(describeImplausibleDates(dates, today))))
          return;
      }
      startSaving();
    },
  });

  const { mutate: splitAt } = useMutation({
    mutationFn: async (input: { proposal: Proposal; index: number }) => {
      const { proposal, index } = input;
      const parts = await Promise.all(
        splitProposal(proposal, index, createUuid()).map(async part => ({
          ...part,
          place: (await findPhotoPlace(services, part.photos)) ?? part.place,
        })),
      );
      setProposals(current =>
        current.flatMap(other => (other.id === proposal.id ? parts : other)),
      );
    },
  });

  function startSaving(): void {
    const isEverything = savableProposals.length === includedCount;
    saving.mutate(savableProposals, {
      onSuccess: () => {
        setMomentToReveal(savableProposals[0]?.id ?? null);
        if (!isEverything) return;
        allowLeave();
        navigation.goBack();
      },
      onError: error => {
        if (!(error instanceof CancelledError)) showError(error);
      },
    });
  }

  return {
    proposals,
    savableCount: savableProposals.length,
    overLimitIds: new Set(readyProposals.slice(capacity).map(({ id }) => id)),
    photoLimit,
    updateProposal: updated =>
      setProposals(current =>
        current.map(proposal =>
          proposal.id === updated.id ? updated : proposal,
        ),
      ),
    mergeProposal: id =>
      setProposals(current => mergeWithPrevious(current, id)),
    undoMerge: id => setProposals(current => undoMerge(current, id)),
    splitAt: (proposal, index) => splitAt({ proposal, index }),
    saveMoments: () => saveMoments(),
    saving,
  };
}
