import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useId } from 'react';
import { useForm, useFormState, type UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { validMomentFormSchema, type MomentForm } from '@/domain/moment-form';
import type { MomentInput } from '@/domain/moment-input';
import {
  commitDraft,
  readEditorState,
  type EditorState,
} from '@/lib/moments/drafts';
import type { StackParams } from '@/navigation/routes';
import { runWithPremiumOffer } from '@/stores/premium-store';
import { setMomentToReveal } from '@/stores/timeline-store';
import { useActiveStory } from '../stories/use-active-story';
import { useConfirmLeave } from '../use-confirm-leave';
import { useDatabaseQuery } from '../use-database-query';
import { useMutation } from '../use-mutation';
import { useServices } from '../use-services';
import { useDeleteMoment } from './use-delete-moment';
import { useDraftAutosave } from './use-drafts';

interface MomentEditor {
  form: UseFormReturn<MomentForm, unknown, MomentInput>;
  saveMoment: () => void;
  isSaving: boolean;
  deleteMoment: () => void;
}

/** Read once for each visit: later writes must not replace what is being typed. */
export function useEditorState(
  params: StackParams['MomentEditor'],
): EditorState | undefined {
  const { id: storyId } = useActiveStory();
  const visitId = useId();
  return useDatabaseQuery({
    key: ['editorState', params.momentId, visitId],
    tables: [],
    read: connection => readEditorState(connection, storyId, params),
  }).data;
}

export function useMomentEditor({
  savedForm,
  draftForm,
}: EditorState): MomentEditor {
  const services = useServices();
  const navigation = useNavigation();
  const form = useForm({
    defaultValues: draftForm ?? savedForm,
    resolver: zodResolver(validMomentFormSchema),
  });
  const { isDirty } = useFormState({ control: form.control });
  const closeDraft = useDraftAutosave(form, savedForm);
  const allowLeave = useConfirmLeave(isDirty || draftForm !== null, closeDraft);

  async function saveAndLeave(input: MomentInput): Promise<void> {
    const promptId = form.getValues('prompt')?.id;
    const isSaved = await runWithPremiumOffer(() =>
      commitDraft(services, input, promptId),
    );
    if (!isSaved) return;
    await closeDraft();
    // After a double tap, the first save has already left this screen.
    if (!navigation.isFocused()) return;
    allowLeave();
    setMomentToReveal(input.id);
    navigation.dispatch(
      StackActions.popTo('MomentDetail', { momentId: input.id }),
    );
  }

  const { mutate, isPending } = useMutation({
    mutationFn: () => {
      Keyboard.dismiss();
      return form.handleSubmit(saveAndLeave)();
    },
  });

  const deleteMoment = useDeleteMoment(savedForm, async () => {
    await closeDraft();
    allowLeave();
    // The moment's own page is below the editor, unless a draft was resumed from the timeline.
    const isAboveDetail =
      navigation.getState()?.routes.at(-2)?.name === 'MomentDetail';
    navigation.dispatch(StackActions.pop(isAboveDetail ? 2 : 1));
  });

  return { form, saveMoment: mutate, isSaving: isPending, deleteMoment };
}
