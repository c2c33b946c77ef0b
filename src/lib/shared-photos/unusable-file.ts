import { NotAnImageError, PhotoTooLargeError } from '../photos/photo-errors';

/** Whether `error` is caused by the shared file itself, so that a retry cannot succeed. */
export function isUnusableFileError(error: unknown): boolean {
  return (
    error instanceof NotAnImageError || error instanceof PhotoTooLargeError
  );
}
