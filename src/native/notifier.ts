import { once } from 'es-toolkit';
import { Linking } from 'react-native';
import type { Notifier } from '@/services/notifier';
import {
  cancelWeekly,
  hasAccess,
  listenForTaps,
  requestAccess,
  scheduleWeekly,
} from './notify-kit';

/** Refers to ./notify-kit only inside calls, so that inline requires keep the library out of a launch. */
export function createNotifier(): Notifier {
  let listener: (() => void) | undefined;
  let hasPendingTap = false;

  function deliverTap(): void {
    hasPendingTap = !listener;
    listener?.();
  }

  // Android reports the launching tap each time that it is asked.
  const startListening = once(() => {
    listenForTaps(deliverTap).catch(console.error);
  });

  return {
    hasAccess: () => hasAccess(),
    requestAccess: () => requestAccess(),
    openSystemSettings: () => Linking.openSettings(),
    scheduleWeekly: notification => scheduleWeekly(notification),
    cancelWeekly: () => cancelWeekly(),
    subscribe: newListener => {
      listener = newListener;
      startListening();
      if (hasPendingTap) deliverTap();
      return () => {
        listener = undefined;
      };
    },
  };
}
