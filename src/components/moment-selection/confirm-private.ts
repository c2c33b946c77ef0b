import { confirmAction } from '@/stores/confirmation-store';

export function confirmIncludePrivate(): Promise<boolean> {
  return confirmAction({
    title: 'Include Private moments?',
    message:
      'Anyone you show or send this to will see every Private moment in your choice. They’re left out again next time.',
    confirmLabel: 'Include them this time',
    cancelLabel: 'Leave them out',
  });
}
