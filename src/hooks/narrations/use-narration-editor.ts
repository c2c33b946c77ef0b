import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useId } from 'react';
import {
  useForm,
  useFormState,
  type FieldErrors,
  type UseFormReturn,
} from 'react-hook-form';
import { Keyboard } from 'react-native';
import {
  narrationFormSchema,
  type NarrationForm,
} from '@/domain/narration-form';
import { saveNarrationEdit } from '@/lib/narrations/edit-narration';
import {
  discardNarrationDraft,
  readNarrationEditorState,
  saveNarrationDraft,
  type NarrationEditorState,
  type NarrationKey,
} from '@/lib/narrations/narration-drafts';
import { showNotice } from '@/stores/notices';
import { useAutosave } from '../use-autosave';
import { useConfirmLeave } from '../use-confirm-leave';
import { useDatabaseQuery } from '../use-database-query';
import { useMutation } from '../use-mutation';
import { useServices } from '../use-services';

interface NarrationEditor {
  form: UseFormReturn<NarrationForm>;
  saveNarration: () => void;
  isSaving: boolean;
}

/** Read once for each visit: later writes must not replace what is being typed. */
export function useNarrationEditorState(
  key: NarrationKey,
): NarrationEditorState | undefined {
  const visitId = useId();
  return useDatabaseQuery({
    key: ['narrationEditorState', key, visitId],
    tables: [],
    read: connection => readNarrationEditorState(connection, key),
  }).data;
}

export function useNarrationEditor(
  key: NarrationKey,
  { savedForm, form: defaultValues, hasDraft }: NarrationEditorState,
): NarrationEditor {
  const services = useServices();
  const navigation = useNavigation();
  const form = useForm({
    defaultValues,
    resolver: zodResolver(narrationFormSchema),
    mode: 'onChange',
  });
  const { isDirty } = useFormState({ control: form.control });
  const storeDraft = useCallback(
    (values: NarrationForm) =>
      saveNarrationDraft(services, key, { savedForm, form: values }),
    [services, key, savedForm],
  );
  const stopAutosave = useAutosave(form, storeDraft);
  const allowLeave = useConfirmLeave(isDirty || hasDraft, closeDraft);

  function closeDraft(): Promise<void> {
    stopAutosave();
    return discardNarrationDraft(services, key);
  }

  async function saveAndLeave(values: NarrationForm): Promise<void> {
    await saveNarrationEdit(services, key, { savedForm, form: values });
    await closeDraft();
    // A late second tap finds that the first save has left this screen.
    if (!navigation.isFocused()) return;
    allowLeave();
    navigation.goBack();
  }

  const { mutate, isPending } = useMutation({
    mutationFn: () => {
      Keyboard.dismiss();
      return form.handleSubmit(saveAndLeave, showFirstError)();
    },
  });
  return { form, saveNarration: mutate, isSaving: isPending };
}

/** The field's own error may be scrolled out of view. */
function showFirstError(errors: FieldErrors<NarrationForm>): void {
  const error = errors.narratorName ?? errors.text;
  showNotice(`Not saved yet. ${error?.message ?? ''}`);
}
