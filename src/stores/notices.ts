import { once } from 'es-toolkit';
import { AccessibilityInfo } from 'react-native';
import {
  hideMessage,
  showMessage,
  type MessageOptions,
} from 'react-native-flash-message';
import { getUserMessage, UserFacingError } from '@/domain/errors';

export interface NoticeAction {
  label: string;
  onPress: () => void;
}

// The library passes every option of `showMessage` on to the `MessageComponent`.
declare module 'react-native-flash-message' {
  interface MessageOptions {
    action?: NoticeAction;
  }
  interface Message {
    action?: NoticeAction;
  }
}

const SHORT_DURATION_MS = 4000;
const LONG_DURATION_MS = 8000;

let isSuspended = false;
/** Only the latest is kept, because a notice replaces the previous one. */
let deferredNotice: MessageOptions | null = null;

/** Shows a brief notice, optionally with one action such as Undo. */
export function showNotice(message: string, action?: NoticeAction): void {
  presentNotice({
    message,
    // Both taps of a double tap can arrive before the notice hides.
    action: action && { ...action, onPress: once(action.onPress) },
    duration: action ? LONG_DURATION_MS : SHORT_DURATION_MS,
  });
}

export function showError(error: unknown): void {
  if (!(error instanceof UserFacingError)) console.error(error);
  const message = getUserMessage(error);
  presentNotice({ message, type: 'danger', duration: LONG_DURATION_MS });
}

/** Hides the current notice, and defers new ones until `resumeNotices`. */
export function suspendNotices(): void {
  isSuspended = true;
  hideMessage();
}

export function resumeNotices(): void {
  isSuspended = false;
  if (deferredNotice) presentNotice(deferredNotice);
  deferredNotice = null;
}

function presentNotice(notice: MessageOptions): void {
  if (isSuspended) {
    deferredNotice = notice;
    return;
  }
  AccessibilityInfo.announceForAccessibility(notice.message);
  showMessage(notice);
}
