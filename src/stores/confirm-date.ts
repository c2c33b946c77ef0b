import { confirmAction } from './confirmation-store';

/** Asks about a doubtful date, giving `reason`. Resolves to true at once when it is null. */
export function confirmDate(reason: string | null): Promise<boolean> {
  if (reason === null) return Promise.resolve(true);
  return confirmAction({
    title: 'Is the date right?',
    message: reason,
    confirmLabel: 'Yes, save it',
    cancelLabel: 'Change the date',
    recommendsCancel: true,
  });
}
