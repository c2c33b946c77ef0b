import type { Notifier } from '@/services/notifier';

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

/** Access is always granted. A due notification is a dialog, shown only while the page is open. */
export function createBrowserNotifier(): Notifier {
  let listener: (() => void) | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function startTimer(message: string, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(() => {
      startTimer(message, WEEK_MS);
      if (window.confirm(message)) listener?.();
    }, delayMs);
  }

  return {
    hasAccess: () => Promise.resolve(true),
    requestAccess: () => Promise.resolve(),
    openSystemSettings: () => {
      window.alert('On a phone, this opens Settings.');
      return Promise.resolve();
    },
    scheduleWeekly: ({ title, body, firstTime }) => {
      startTimer(`${title}\n\n${body}`, firstTime - Date.now());
      return Promise.resolve();
    },
    cancelWeekly: () => {
      clearTimeout(timer);
      return Promise.resolve();
    },
    subscribe: newListener => {
      listener = newListener;
      return () => {
        listener = undefined;
      };
    },
  };
}
