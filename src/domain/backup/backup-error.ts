import { getUserMessage, UserFacingError } from '../errors';

export const UNREADABLE_BACKUP_TITLE = 'This backup can’t be read';

/** `reason` is the cause in the user's words. A screen shows it beneath the title. */
export class UnreadableBackupError extends UserFacingError {
  readonly reason: string;

  constructor(message: string, reason: string) {
    super(message, `${UNREADABLE_BACKUP_TITLE}. ${reason}`);
    this.reason = reason;
  }
}

/** For a screen whose title already says that the file can't be read. */
export function getUnreadableReason(error: Error): string {
  return error instanceof UnreadableBackupError
    ? error.reason
    : getUserMessage(error);
}
