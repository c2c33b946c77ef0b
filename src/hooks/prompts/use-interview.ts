import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useId } from 'react';
import { getYear } from '@/domain/dates';
import {
  getLifespan,
  toAnswerEdit,
  type Answer,
  type Lifespan,
} from '@/domain/prompts/answer-date';
import type { Prompt } from '@/domain/prompts/prompts';
import { saveDraft } from '@/lib/moments/drafts';
import { saveEdit } from '@/lib/moments/save-edit';
import { discardDraftWithoutAudio } from '@/lib/prompts/answer-drafts';
import { markPromptSkipped, readNextPrompt } from '@/lib/prompts/prompts';
import type { StackScreenProps } from '@/navigation/routes';
import { showError } from '@/stores/notices';
import { runWithPremiumOffer } from '@/stores/premium-store';
import { setMomentToReveal } from '@/stores/timeline-store';
import { useSelf } from '../family/use-people';
import { useActiveStory } from '../stories/use-active-story';
import { useDatabaseQuery } from '../use-database-query';
import { useMutation } from '../use-mutation';
import { useServices } from '../use-services';
import { useToday } from '../use-today';

/** Read once for each visit: a later write must not replace the question being answered. */
export function useFirstPrompt(): Prompt | null | undefined {
  const story = useActiveStory();
  const today = useToday();
  const visitId = useId();
  return useDatabaseQuery({
    key: ['firstPrompt', visitId],
    tables: [],
    read: connection => readNextPrompt(connection, story, today),
  }).data;
}

/** Returns the function that moves the interview on from `prompt`. */
export function useAdvanceInterview(
  prompt: Prompt,
): (options: { isSkipped: boolean }) => void {
  const { database } = useServices();
  const story = useActiveStory();
  const today = useToday();
  const navigation =
    useNavigation<StackScreenProps<'Interview'>['navigation']>();
  return useMutation({
    mutationFn: async ({ isSkipped }: { isSkipped: boolean }) => {
      if (isSkipped) {
        await database.write(transaction =>
          markPromptSkipped(transaction, story.id, prompt.id),
        );
      }
      const nextPrompt = await database.read(connection =>
        readNextPrompt(connection, story, today, prompt.id),
      );
      navigation.setParams({ prompt: nextPrompt });
    },
  }).mutate;
}

export function useLifespan(): Lifespan {
  return getLifespan(useSelf(), getYear(useToday()));
}

/** Keeps a draft beside the audio, so that a recovered answer still has its title and year. */
export function useAnswerDraft(answer: Answer, hasAudio: boolean): void {
  const services = useServices();
  const storeDraft = useEffectEvent(() => {
    saveDraft(services, toAnswerEdit(answer)).catch(showError);
    return () =>
      void discardDraftWithoutAudio(services, answer).catch(showError);
  });
  useEffect(() => (hasAudio ? storeDraft() : undefined), [hasAudio]);
}

interface AnswerActions {
  saveAnswer: (year: number) => void;
  isSaving: boolean;
  openEditor: (year: number | null) => void;
}

/** The actions on a recorded answer. */
export function useAnswerActions(answer: Answer): AnswerActions {
  const services = useServices();
  const navigation = useNavigation();
  const { momentId } = answer;
  const { mutate: saveAnswer, isPending: isSaving } = useMutation({
    mutationFn: (year: number) =>
      runWithPremiumOffer(async () => {
        await saveEdit(services, toAnswerEdit({ ...answer, year }));
        setMomentToReveal(momentId);
      }),
  });
  const { mutate: openEditor } = useMutation({
    mutationFn: async (year: number | null) => {
      await saveDraft(services, toAnswerEdit({ ...answer, year }));
      navigation.navigate('MomentEditor', { momentId });
    },
  });
  return { saveAnswer, isSaving, openEditor };
}
