import { getErrorCode, UserFacingError } from '@/domain/errors';

export class NotAnImageError extends UserFacingError {
  constructor(path: string) {
    super(
      `path ${path} is not a decodable image`,
      'That file isn’t a picture Heartwood can open. Choose a JPEG, PNG or HEIC photo.',
    );
  }
}

export class PhotoTooLargeError extends UserFacingError {
  constructor(size: number, maxMegabytes: number) {
    super(
      `photo size ${size} exceeds ${maxMegabytes} MB`,
      `That photo is larger than ${maxMegabytes} MB. Choose a smaller copy.`,
    );
  }
}

/** Rethrows `error`, as a NotAnImageError if the file at `path` could not be decoded. */
export function rethrowImageError(error: unknown, path: string): never {
  throw getErrorCode(error) === 'EDECODE' ? new NotAnImageError(path) : error;
}

/** Whether `error` is caused by the file itself, so that a retry cannot succeed. */
export function isUnusableFileError(error: unknown): boolean {
  return (
    error instanceof NotAnImageError || error instanceof PhotoTooLargeError
  );
}
