import { isEqual } from 'es-toolkit';
import { useCallback } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { DRAFT_TABLES, listDrafts } from '@/db/repositories/drafts';
import type { MomentForm } from '@/domain/moment-form';
import {
  discardDraft,
  readDraftForms,
  saveDraft,
  type EditorState,
} from '@/lib/moments/drafts';
import { useActiveStory } from '../stories/use-active-story';
import { useAutosave } from '../use-autosave';
import { useDatabaseQuery } from '../use-database-query';
import { useServices } from '../use-services';

export function useLatestDraft(): MomentForm | undefined {
  const { id: storyId } = useActiveStory();
  return useDatabaseQuery({
    key: ['drafts', storyId],
    tables: DRAFT_TABLES,
    read: connection => readDraftForms(connection, storyId),
  }).data?.[0];
}

/** One query serves every moment of the story. */
export function useHasDraft(momentId: string): boolean {
  const { id: storyId } = useActiveStory();
  const { data: momentIds = [] } = useDatabaseQuery({
    key: ['draftMomentIds', storyId],
    tables: DRAFT_TABLES,
    read: async connection =>
      (await listDrafts(connection, storyId)).map(draft => draft.momentId),
  });
  return momentIds.includes(momentId);
}

/** Keeps a draft for as long as the form has changes. Returns the function that stops this. */
export function useDraftAutosave(
  editorForm: Pick<UseFormReturn<MomentForm>, 'subscribe'>,
  state: EditorState,
): () => void {
  const services = useServices();
  const storeDraft = useCallback(
    (form: MomentForm) => {
      // A preset alone is not worth a draft.
      const isUntouched = !state.hasDraft && isEqual(form, state.form);
      return isUntouched
        ? discardDraft(services, form.id)
        : saveDraft(services, { savedForm: state.savedForm, form });
    },
    [services, state],
  );
  return useAutosave(editorForm, storeDraft);
}
