/** An expected failure. `message` is for developers, `userMessage` for the screen. */
export class UserFacingError extends Error {
  readonly userMessage: string;

  constructor(message: string, userMessage: string) {
    super(message);
    this.userMessage = userMessage;
  }
}

export const STORAGE_FULL_MESSAGE =
  'Your phone is out of space. Free some up, then try again.';

/** Returns the `code` that Node and native modules set on an error. */
export function getErrorCode(error: unknown): unknown {
  return typeof error === 'object' && error !== null && 'code' in error
    ? error.code
    : undefined;
}

export function getUserMessage(error: unknown): string {
  if (error instanceof UserFacingError) return error.userMessage;
  if (getErrorCode(error) === 'ENOSPC') return STORAGE_FULL_MESSAGE;
  return 'Something went wrong, and nothing was changed. Please try again.';
}
