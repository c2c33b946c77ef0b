import { cloneDeep, isEqual, throttle } from 'es-toolkit';
import { useEffect, useRef } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { AppState } from 'react-native';
import { DRAFT_TABLES, listDrafts } from '@/db/repositories/drafts';
import type { MomentForm } from '@/domain/moment-form';
import {
  discardDraft,
  readDraftForms,
  saveDraft,
  type EditorState,
} from '@/lib/moments/drafts';
import { showError } from '@/stores/notices';
import { useActiveStory } from '../stories/use-active-story';
import { useDatabaseQuery } from '../use-database-query';
import { useServices } from '../use-services';

const AUTOSAVE_INTERVAL_MS = 500;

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

/**
 * Keeps a draft for as long as the form has changes. Returns a function that stores
 * the last change and stops this. A change that arrives later, such as the keyboard's
 * last autocorrection, then cannot bring back a discarded draft.
 */
export function useDraftAutosave(
  { subscribe }: Pick<UseFormReturn<MomentForm>, 'subscribe'>,
  state: EditorState,
): () => void {
  const services = useServices();
  const stopRef = useRef<() => void>(null);

  useEffect(() => {
    const storeDraft = throttle((form: MomentForm) => {
      // A preset alone is not worth a draft.
      const isUntouched = !state.hasDraft && isEqual(form, state.form);
      const write = isUntouched
        ? discardDraft(services, form.id)
        : saveDraft(services, { savedForm: state.savedForm, form });
      write.catch(showError);
    }, AUTOSAVE_INTERVAL_MS);
    const unsubscribe = subscribe({
      formState: { values: true },
      callback: ({ values }) => {
        storeDraft(cloneDeep(values));
        // Android fires no timer in the background, where a photo's import can finish.
        if (AppState.currentState === 'background') storeDraft.flush();
      },
    });
    const appStateSubscription = AppState.addEventListener(
      'change',
      storeDraft.flush,
    );
    function stopAutosave(): void {
      unsubscribe();
      appStateSubscription.remove();
      storeDraft.flush();
    }
    stopRef.current = stopAutosave;
    return stopAutosave;
  }, [services, state, subscribe]);

  return () => stopRef.current?.();
}
