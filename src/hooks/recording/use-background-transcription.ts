import { useEffect } from 'react';
import { AppState } from 'react-native';
import { settings } from '@/db/schema/device';
import { narrations } from '@/db/schema/records';
import { runTranscriptions } from '@/lib/recording/transcribe';
import { watchTables } from '@/lib/search/watch-tables';
import { useServices } from '../use-services';

/** Defers transcription until the first screen, or a save's transition, has rendered. */
const START_DELAY_MS = 3000;

/** Transcribes while the app is open, and resumes each time it returns to the foreground. */
export function useBackgroundTranscription(): void {
  const services = useServices();
  useEffect(() => {
    const startWatching = (): (() => void) =>
      watchTables(services.database, {
        tables: [narrations, settings],
        delayMs: START_DELAY_MS,
        runTask: signal => runTranscriptions(services, signal),
      });
    let stopWatching: (() => void) | null = startWatching();
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') stopWatching ??= startWatching();
      if (appState === 'background') {
        stopWatching?.();
        stopWatching = null;
      }
    });
    return () => {
      subscription.remove();
      stopWatching?.();
    };
  }, [services]);
}
