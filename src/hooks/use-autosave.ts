import { cloneDeep, throttle } from 'es-toolkit';
import { useEffect, useRef } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { AppState } from 'react-native';
import { showError } from '@/stores/notices';

const AUTOSAVE_INTERVAL_MS = 500;

/**
 * Passes the form's values to the memoized `storeValues` as they change. Returns a function
 * that stores the last change and stops this. A change that arrives later, such as the
 * keyboard's last autocorrection, then cannot bring back a discarded draft.
 */
export function useAutosave<Values extends FieldValues>(
  { subscribe }: Pick<UseFormReturn<Values>, 'subscribe'>,
  storeValues: (values: Values) => Promise<void>,
): () => void {
  const stopRef = useRef<() => void>(null);

  useEffect(() => {
    const storeDraft = throttle((values: Values) => {
      storeValues(values).catch(showError);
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
      // `flush` starts the timer of a new interval.
      storeDraft.cancel();
    }
    stopRef.current = stopAutosave;
    return stopAutosave;
  }, [storeValues, subscribe]);

  return () => stopRef.current?.();
}
