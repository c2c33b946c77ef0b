import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useId } from 'react';
import {
  useForm,
  useFormState,
  type FieldErrors,
  type UseFormReturn,
} from 'react-hook-form';
import { Keyboard } from 'react-native';
import { validMomentFormSchema, type MomentForm } from '@/domain/moment-form';
import type { MomentInput } from '@/domain/moment-input';
import {
  discardDraft,
  readEditorState,
  type EditorState,
} from '@/lib/moments/drafts';
import { saveEdit } from '@/lib/moments/save-edit';
import type { StackParams } from '@/navigation/routes';
import { showNotice } from '@/stores/notices';
import { runWithPremiumOffer } from '@/stores/premium-store';
import { setMomentToReveal } from '@/stores/timeline-store';
import { useActiveStory } from '../stories/use-active-story';
import { useConfirmLeave } from '../use-confirm-leave';
import { useDatabaseQuery } from '../use-database-query';
import { useMutation } from '../use-mutation';
import { useServices } from '../use-services';
import { useToday } from '../use-today';
import { confirmEdit } from './confirm-edit';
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

export function useMomentEditor(state: EditorState): MomentEditor {
  const { savedForm } = state;
  const services = useServices();
  const navigation = useNavigation();
  const today = useToday();
  const form = useForm({
    defaultValues: state.form,
    resolver: zodResolver(validMomentFormSchema),
  });
  const { isDirty } = useFormState({ control: form.control });
  const stopAutosave = useDraftAutosave(form, state);
  const allowLeave = useConfirmLeave(isDirty || state.hasDraft, closeDraft);

  function closeDraft(): Promise<void> {
    stopAutosave();
    return discardDraft(services, savedForm.id);
  }

  async function saveAndLeave({ id: momentId }: MomentInput): Promise<void> {
    const edit = await confirmEdit(
      { savedForm, form: form.getValues() },
      today,
    );
    if (!edit) return;
    if (!(await runWithPremiumOffer(() => saveEdit(services, edit)))) return;
    await closeDraft();
    // A late second tap finds that the first save has left this screen.
    if (!navigation.isFocused()) return;
    allowLeave();
    setMomentToReveal(momentId);
    navigation.dispatch(StackActions.popTo('MomentDetail', { momentId }));
  }

  const { mutate, isPending } = useMutation({
    mutationFn: () => {
      Keyboard.dismiss();
      return form.handleSubmit(saveAndLeave, showFirstError)();
    },
  });

  const deleteMoment = useDeleteMoment(savedForm, () => {
    stopAutosave();
    allowLeave();
    // The moment's own page is below the editor, unless a draft was resumed from the timeline.
    const isAboveDetail =
      navigation.getState()?.routes.at(-2)?.name === 'MomentDetail';
    navigation.dispatch(StackActions.pop(isAboveDetail ? 2 : 1));
  });

  return { form, saveMoment: mutate, isSaving: isPending, deleteMoment };
}

/** The field's own error may be scrolled out of view. */
export function showFirstError(errors: FieldErrors<MomentForm>): void {
  const { title, text, startDate, endDate } = errors;
  const error = title ?? text ?? startDate ?? endDate;
  showNotice(`Not saved yet. ${error?.message ?? ''}`);
}
