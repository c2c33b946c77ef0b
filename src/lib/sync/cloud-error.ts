import { UserFacingError } from '@/domain/errors';

const USER_MESSAGES = {
  unreachable:
    'The server can’t be reached. Check its address and your connection, then try again.',
  signedOut: 'This phone is signed out of your cloud.',
  accountChanged: 'This phone now uses a different iCloud account.',
  throttled: 'That was too many tries. Wait a minute, then try again.',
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
