import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { getLocalDate, type CalendarDate } from '@/domain/dates';
import { useServices } from './use-services';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Today's date, read again whenever the app returns to the foreground. */
export function useToday(): CalendarDate {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToAppState, () =>
    getLocalDate(clock.getTime()),
  );
}
