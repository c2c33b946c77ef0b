import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { confirmAction, type Question } from '@/stores/confirmation-store';
import { showError } from '@/stores/notices';

const FORM_QUESTION: Question = {
  title: 'Leave without saving?',
  message: 'The changes you made here will be lost.',
  confirmLabel: 'Discard changes',
  cancelLabel: 'Keep editing',
};

/**
 * Asks before a form with unsaved changes is left. Returns a function to call
 * after saving, which lets the next navigation through without asking.
 */
export function useConfirmLeave(
  hasUnsavedChanges: boolean,
  onDiscard?: () => Promise<void>,
  question = FORM_QUESTION,
): () => void {
  const navigation = useNavigation();
  const isLeaveAllowedRef = useRef(false);

  async function confirmDiscard(): Promise<boolean> {
    const isConfirmed = await confirmAction({
      ...question,
      isDestructive: true,
    });
    if (isConfirmed) await onDiscard?.();
    return isConfirmed;
  }

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isLeaveAllowedRef.current) {
      navigation.dispatch(data.action);
      return;
    }
    confirmDiscard()
      .then(isConfirmed => {
        if (isConfirmed) navigation.dispatch(data.action);
      })
      .catch(showError);
  });

  return () => {
    isLeaveAllowedRef.current = true;
  };
}
