import { UserFacingError } from '@/domain/errors';

const USER_MESSAGES = {
  unreachable:
    'Your cloud can’t be reached. Check your connection, then try again.',
  signedOut: 'This phone isn’t signed in to your cloud.',
  accountChanged: 'This phone now uses a different iCloud account.',
  storageFull: 'Your cloud is out of space.',
  updateNeeded:
    'Your story was saved by a newer version of Heartwood. Update the app to open it.',
  unreadable: 'Something in your cloud is damaged and can’t be read.',
};

export type CloudErrorReason = keyof typeof USER_MESSAGES;

export class CloudError extends UserFacingError {
  readonly reason: CloudErrorReason;

  constructor(reason: CloudErrorReason, message: string) {
    super(message, USER_MESSAGES[reason]);
    this.reason = reason;
  }
}

export function hasReason(error: unknown, reason: CloudErrorReason): boolean {
  return error instanceof CloudError && error.reason === reason;
}
