import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm, useFormState, type Control } from 'react-hook-form';
import { proposeYear } from '@/domain/prompts/answer-date';
import {
  replyFormSchema,
  type ReplyForm,
  type Topic,
} from '@/domain/relatives/ask';
import { saveReply } from '@/lib/relatives/ask-relative';
import type { StackScreenProps } from '@/navigation/routes';
import { showNotice } from '@/stores/notices';
import { runWithPremiumOffer } from '@/stores/premium-store';
import { useLifespan } from '../prompts/use-interview';
import { useActiveStory } from '../stories/use-active-story';
import { useConfirmLeave } from '../use-confirm-leave';
import { useMutation } from '../use-mutation';
import { useServices } from '../use-services';

export interface ReplyEditor {
  control: Control<ReplyForm>;
  /** Null for a moment, and for a prompt that suggests none. */
  year: number | null;
  setYear: (year: number) => void;
  submitReply: (year: number | null) => void;
  isSaving: boolean;
}

export function useReplyForm(topic: Topic): ReplyEditor {
  const services = useServices();
  const navigation =
    useNavigation<StackScreenProps<'AskRelative'>['navigation']>();
  const { id: storyId } = useActiveStory();
  const lifespan = useLifespan();
  const [chosenYear, setYear] = useState<number>();
  const proposedYear =
    'prompt' in topic ? proposeYear(topic.prompt, lifespan) : null;
  const { control, handleSubmit } = useForm({
    defaultValues: { narratorName: '', text: '' },
    resolver: zodResolver(replyFormSchema),
  });
  const allowLeave = useConfirmLeave(useFormState({ control }).isDirty);

  async function saveAndLeave(
    form: ReplyForm,
    year: number | null,
  ): Promise<void> {
    const momentId = await saveReply(services, {
      ...form,
      storyId,
      topic,
      year,
    });
    allowLeave();
    navigation.goBack();
    navigation.navigate('MomentDetail', { momentId });
    showNotice(`${form.narratorName}’s reply is saved`);
  }

  const { mutate, isPending } = useMutation({
    mutationFn: async (year: number | null) => {
      // A late second tap finds that the first save has left this screen.
      if (!navigation.isFocused()) return;
      await handleSubmit(form =>
        runWithPremiumOffer(() => saveAndLeave(form, year)),
      )();
    },
  });
  return {
    control,
    year: chosenYear ?? proposedYear,
    setYear,
    submitReply: mutate,
    isSaving: isPending,
  };
}
