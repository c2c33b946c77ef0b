import { cloneDeep, isEqual, throttle } from 'es-toolkit';
import { useEffect, useRef } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { AppState } from 'react-native';
import { drafts } from '@/db/schema/device';
import type { MomentForm } from '@/domain/moment-form';
import { discardDraft, readDraftForms, saveDraft } from '@/lib/moments/drafts';
import { showError } from '@/stores/notices';
import { useActiveStory } from '../stories/use-active-story';
import { useDatabaseQuery } from '../use-database-query';
import { useServices } from '../use-services';

const AUTOSAVE_INTERVAL_MS = 500;

export function useLatestDraft(): MomentForm | undefined {
  const { id: storyId } = useActiveStory();
  return useDatabaseQuery({
    key: ['drafts', storyId],
    tables: [drafts],
    read: connection => readDraftForms(connection, storyId),
  }).data?.[0];
}

/**
 * Keeps a draft for as long as the form differs from `savedForm`. Returns a
 * function that stops this and deletes the draft. A change that arrives later,
 * such as the keyboard's last autocorrection, then cannot bring it back.
 */
export function useDraftAutosave(
  { subscribe }: Pick<UseFormReturn<MomentForm>, 'subscribe'>,
  savedForm: MomentForm,
): () => Promise<void> {
  const services = useServices();
  const stopRef = useRef<() => void>(null);

  useEffect(() => {
    const storeDraft = throttle((form: MomentForm) => {
      const write = isEqual(form, savedForm)
        ? discardDraft(services, form.id)
        : saveDraft(services, form);
      write.catch(showError);
    }, AUTOSAVE_INTERVAL_MS);
    const unsubscribe = subscribe({
      formState: { values: true },
      callback: ({ values }) => storeDraft(cloneDeep(values)),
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
  }, [savedForm, services, subscribe]);

  return () => {
    stopRef.current?.();
    return discardDraft(services, savedForm.id);
  };
}
