import { AccessibilityInfo } from 'react-native';
import { showMessage } from 'react-native-flash-message';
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

/** Shows a brief notice, optionally with one action such as Undo. */
export function showNotice(message: string, action?: NoticeAction): void {
  AccessibilityInfo.announceForAccessibility(message);
  showMessage({
    message,
    action,
    duration: action ? LONG_DURATION_MS : SHORT_DURATION_MS,
  });
}

export function showError(error: unknown): void {
  if (!(error instanceof UserFacingError)) console.error(error);
  const message = getUserMessage(error);
  AccessibilityInfo.announceForAccessibility(message);
  showMessage({ message, type: 'danger', duration: LONG_DURATION_MS });
}
