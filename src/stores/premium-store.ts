import { create } from 'zustand';
import { LimitReachedError, type LimitKind } from '@/domain/limits';

interface PremiumState {
  /** Stays set after closing, so the sheet keeps its text while it closes. */
  request: {
    /** Null when the user opened the sheet without reaching a limit. */
    limitKind: LimitKind | null;
    resolve: (isUnlocked: boolean) => void;
  } | null;
  isOpen: boolean;
}

export const usePremiumStore = create<PremiumState>(() => ({
  request: null,
  isOpen: false,
}));

/** Opens the Premium sheet. Resolves to true once Premium is unlocked. */
export function requestPremium(limitKind: LimitKind | null): Promise<boolean> {
  closePremiumSheet(false);
  return new Promise(resolve => {
    usePremiumStore.setState({ request: { limitKind, resolve }, isOpen: true });
  });
}

export function closePremiumSheet(isUnlocked: boolean): void {
  usePremiumStore.getState().request?.resolve(isUnlocked);
  usePremiumStore.setState({ isOpen: false });
}

/**
 * Runs `action`. If it reaches a free limit, offers Premium and runs it again
 * after the unlock. Resolves to false when the user declines.
 */
export async function runWithPremiumOffer(
  action: () => Promise<unknown>,
): Promise<boolean> {
  try {
    await action();
  } catch (error) {
    if (!(error instanceof LimitReachedError)) throw error;
    if (!(await requestPremium(error.limitKind))) return false;
    await action();
  }
  return true;
}
