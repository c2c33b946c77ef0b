import { create } from 'zustand';

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Makes cancelling the main button, where confirming is probably a mistake. */
  recommendsCancel?: boolean;
  /** A recommended third answer, which cancels and then runs `onPress`. */
  alternative?: { label: string; onPress: () => void };
}

interface ConfirmationState {
  /** Stays set after the answer, so the sheet keeps its text while it closes. */
  request:
    (Question & { id: number; resolve: (answer: boolean) => void }) | null;
  isOpen: boolean;
}

export const useConfirmationStore = create<ConfirmationState>(() => ({
  request: null,
  isOpen: false,
}));

/** Asks in a sheet. Resolves to false when the user cancels or dismisses it. */
export function confirmAction(question: Question): Promise<boolean> {
  answerConfirmation(false);
  return new Promise(resolve => {
    useConfirmationStore.setState(({ request }) => ({
      request: { ...question, id: (request?.id ?? 0) + 1, resolve },
      isOpen: true,
    }));
  });
}

export function answerConfirmation(answer: boolean): void {
  useConfirmationStore.getState().request?.resolve(answer);
  useConfirmationStore.setState({ isOpen: false });
}
