import { once } from 'es-toolkit';
import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';
import { getUserMessage, UserFacingError } from '@/domain/errors';

interface NoticeAction {
  label: string;
  onPress: () => void;
}

export interface Notice {
  message: string;
  isError?: boolean;
  action?: NoticeAction;
  durationMs: number;
}

const MESSAGE_DURATION_MS = 6000;
const ERROR_DURATION_MS = 10_000;
/** Long enough to read the notice, decide and reach its button. */
const ACTION_DURATION_MS = 15_000;

export const useNoticeStore = create<{ notice: Notice | null }>(() => ({
  notice: null,
}));

let isSuspended = false;
/** Only the latest is kept, because a notice replaces the previous one. */
let deferredNotice: Notice | null = null;

/** Shows a brief notice, optionally with one action such as Undo. */
export function showNotice(message: string, action?: NoticeAction): void {
  presentNotice({
    message,
    // Both taps of a double tap can arrive before the notice hides.
    action: action && { ...action, onPress: once(action.onPress) },
    durationMs: action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS,
  });
}

export function showError(error: unknown): void {
  if (!(error instanceof UserFacingError)) console.error(error);
  const message = getUserMessage(error);
  presentNotice({ message, isError: true, durationMs: ERROR_DURATION_MS });
}

export function hideNotice(): void {
  useNoticeStore.setState({ notice: null });
}

/** Hides the current notice, and defers new ones until `resumeNotices`. */
export function suspendNotices(): void {
  isSuspended = true;
  hideNotice();
}

export function resumeNotices(): void {
  isSuspended = false;
  if (deferredNotice) presentNotice(deferredNotice);
  deferredNotice = null;
}

function presentNotice(notice: Notice): void {
  if (isSuspended) {
    deferredNotice = notice;
    return;
  }
  AccessibilityInfo.announceForAccessibility(notice.message);
  useNoticeStore.setState({ notice });
}
